const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@dev/(.*)$': '<rootDir>/dev/$1',
  '^@test/(.*)$': '<rootDir>/test/$1',
};

/** Screens (`.test.tsx`) and adapters touch React Native, so they run once for each phone. */
const phoneProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  // Metro takes the bottom sheet's source too, by its package's `react-native` field.
  moduleNameMapper: { ...moduleNameMapper, '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
  // The preset's list, and the bottom sheet, whose worklets Babel has to mark.
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|standard-navigation|@gorhom))',
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/nativeMocks.ts', '<rootDir>/test/cleanConsole.ts'],
  testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/src/adapters/**/*.test.ts'],
});

/** The rules, the SQL and the server are the same on every platform, so they run once. */
const nodeProject = {
  displayName: 'node',
  testEnvironment: 'node',
  moduleNameMapper,
  testMatch: ['<rootDir>/**/*.test.ts'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/adapters/'],
};

module.exports = {
  projects: [nodeProject, phoneProject('ios'), phoneProject('android')],
  // The first screen test compiles the whole app.
  testTimeout: 180_000,
  // Each file loads the app afresh, so a worker that is never restarted keeps growing.
  workerIdleMemoryLimit: '1GB',
};
