import { format } from 'node:util';

import { NOW } from '@plinth/domain/test';

jest.mock('react-native-worklets', () =>
  jest.requireActual<object>('react-native-worklets/src/mock'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-localization', () => ({
  useLocales: jest.fn(() => [{ languageTag: 'en-GB', regionCode: 'GB' }]),
  useCalendars: jest.fn(() => [{ uses24hourClock: true }]),
}));

// Jest performs no layout, so FlashList is given the size of a phone and of a row.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual<object>('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 72 }),
}));

// The test renderer has no native view handles, which the bottom sheet would warn about.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));

let consoleErrors: string[] = [];

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  consoleErrors = [];
  jest.spyOn(console, 'error').mockImplementation((...messageParts: unknown[]) => {
    consoleErrors.push(format(...messageParts));
  });
});

afterEach(() => {
  expect(consoleErrors).toEqual([]);
});
