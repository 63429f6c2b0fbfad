import 'react-native-gesture-handler/jestSetup';

// Jest lets a mock factory refer only to variables whose names start with "mock".
import {
  getDeviceLocales as mockGetLocales,
  useFakeNetInfo as mockUseNetInfo,
} from './deviceState';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@react-native-community/netinfo', () => ({
  ...jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
  useNetInfo: () => mockUseNetInfo(),
}));

jest.mock('expo-localization', () => ({
  getLocales: () => mockGetLocales(),
  useLocales: () => mockGetLocales(),
  getCalendars: () => [{ timeZone: 'UTC' }],
  useCalendars: jest.fn(() => [{ uses24hourClock: null }]),
}));

jest.mock('expo-haptics');
