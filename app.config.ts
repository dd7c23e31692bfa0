import type { ExpoConfig } from 'expo/config';
import type { WithAndroidWidgetsParams } from 'react-native-android-widget';
import en from './plugins/permissionTexts/en.json';
import ko from './plugins/permissionTexts/ko.json';

const APP_ID = 'app.afterfork.diary';

const ios: ExpoConfig['ios'] = {
  bundleIdentifier: APP_ID,
  appleTeamId: process.env.APPLE_TEAM_ID,
  config: { usesNonExemptEncryption: false },
  entitlements: { 'com.apple.security.application-groups': [`group.${APP_ID}`] },
  privacyManifests: {
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
    NSPrivacyCollectedDataTypes: [],
    // What React Native and the Expo modules call, with the reasons that their own manifests give.
    NSPrivacyAccessedAPITypes: Object.entries({
      UserDefaults: ['CA92.1'],
      FileTimestamp: ['C617.1', '3B52.1'],
      SystemBootTime: ['35F9.1'],
      DiskSpace: ['E174.1'],
    }).map(([category, reasons]) => ({
      NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
      NSPrivacyAccessedAPITypeReasons: reasons,
    })),
  },
};

const android: ExpoConfig['android'] = {
  package: APP_ID,
  allowBackup: false,
  adaptiveIcon: {
    foregroundImage: './assets/images/icon-foreground.png',
    monochromeImage: './assets/images/icon-monochrome.png',
    backgroundColor: '#1A1815',
  },
  permissions: [
    'android.permission.ACCESS_MEDIA_LOCATION',
    'android.permission.health.READ_STEPS',
    'android.permission.health.READ_EXERCISE',
    'android.permission.health.READ_SLEEP',
    'android.permission.health.READ_WEIGHT',
    'android.permission.health.READ_HEALTH_DATA_HISTORY',
  ],
  blockedPermissions: [
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.SYSTEM_ALERT_WINDOW',
  ],
};

const androidWidgets: WithAndroidWidgetsParams = {
  widgets: [
    {
      name: 'StoolWidget',
      label: '@string/stool_widget_name',
      description: '@string/stool_widget_purpose',
      previewImage: './plugins/widgetPreviews/stool.xml',
      minWidth: '110dp',
      minHeight: '110dp',
      targetCellWidth: 2,
      targetCellHeight: 2,
      resizeMode: 'horizontal|vertical',
    },
    {
      name: 'DrinkWidget',
      label: '@string/drink_widget_name',
      description: '@string/drink_widget_purpose',
      previewImage: './plugins/widgetPreviews/drink.xml',
      minWidth: '110dp',
      minHeight: '110dp',
      targetCellWidth: 2,
      targetCellHeight: 2,
      resizeMode: 'horizontal|vertical',
    },
  ],
};

const config: ExpoConfig = {
  name: 'Afterfork',
  slug: 'afterfork',
  scheme: 'afterfork',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  locales: { en, ko },
  ios,
  android,
  plugins: [
    // A release would otherwise show the router's list of routes at afterfork://_sitemap.
    ['expo-router', { sitemap: false }],
    'expo-sqlite',
    'expo-background-task',
    '@react-native-community/datetimepicker',
    ['expo-localization', { supportedLocales: ['en', 'ko'] }],
    [
      'expo-font',
      {
        fonts: ['./assets/fonts/Pretendard-Regular.otf', './assets/fonts/Pretendard-SemiBold.otf'],
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash.png',
        imageWidth: 160,
        backgroundColor: '#F5F2ED',
        dark: { image: './assets/images/splash-dark.png', backgroundColor: '#131210' },
      },
    ],
    // Health Connect needs Android 8, and Xcode 27 needs scenes.
    [
      'expo-build-properties',
      { android: { minSdkVersion: 26 }, ios: { enableSceneSupport: true } },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: en.ios.NSCameraUsageDescription,
        photosPermission: en.ios.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      '@kingstinct/react-native-healthkit',
      {
        NSHealthShareUsageDescription: en.ios.NSHealthShareUsageDescription,
        NSHealthUpdateUsageDescription: en.ios.NSHealthUpdateUsageDescription,
        background: false,
      },
    ],
    ['react-native-android-widget', androidWidgets],
    './plugins/withAndroidSources',
    './plugins/withLinksFollowedOnce',
    './plugins/withoutBackgroundFetch',
    '@bacons/apple-targets',
  ],
  experiments: {
    typedRoutes: true,
    reactCompiler: true,
    // Siri finds only intents that are compiled into the app itself, which a local module is not.
    inlineModules: { watchedDirectories: ['app-intents'] },
  },
};

export default config;
