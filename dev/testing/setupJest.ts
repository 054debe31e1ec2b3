import { format } from 'node:util';

import { configure } from '@testing-library/react-native';

// The default of one second is too short for a busy machine. A passing test never waits this long.
configure({ asyncUtilTimeout: 20_000 });

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-localize', () => jest.requireActual('react-native-localize/mock/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The Expo modules ship no mocks that work without the jest-expo preset.
jest.mock('expo-image', () => ({
  Image: Object.assign(jest.requireActual('react-native').Image, {
    clearDiskCache: jest.fn(async () => true),
    clearMemoryCache: jest.fn(async () => true),
  }),
}));
jest.mock('expo-haptics', () => ({
  ImpactFeedbackStyle: { Light: 'light', Medium: 'medium', Heavy: 'heavy' },
  NotificationFeedbackType: { Success: 'success', Warning: 'warning', Error: 'error' },
  impactAsync: jest.fn(async () => undefined),
  notificationAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));

// Screen tests run the real sync engine, whose loopback replies arrive between two awaited steps,
// where no act() can enclose them. Testing Library still turns the flag on around its own calls.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// A warning or an error fails the test. A test that provokes one mocks that console method.
const consoleProblems: string[] = [];

beforeEach(() => {
  for (const method of ['warn', 'error'] as const) {
    jest
      .spyOn(console, method)
      .mockImplementation((...args) => consoleProblems.push(format(...args)));
  }
});

afterEach(() => {
  expect(consoleProblems.splice(0)).toEqual([]);
});
