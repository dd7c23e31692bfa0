import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Afterfork',
  slug: 'afterfork',
  scheme: 'afterfork',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.afterfork.diary' },
  android: { package: 'app.afterfork.diary', allowBackup: false },
  plugins: [
    'expo-router',
    'expo-sqlite',
    ['expo-localization', { supportedLocales: ['en', 'ko'] }],
    [
      'expo-font',
      {
        fonts: ['./assets/fonts/Pretendard-Regular.otf', './assets/fonts/Pretendard-SemiBold.otf'],
      },
    ],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;
