// Libraries with native code, each replaced by the mock that it ships.
jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// The router's test helpers install a Reanimated mock on which the bottom sheet crashes.
jest.requireActual('expo-router/testing-library');
jest.dontMock('react-native-reanimated');
