import 'react-native-gesture-handler/jestSetup';

import { cleanup } from '@testing-library/react-native/pure';

// The library's own cleanup first yields to the event loop, where the pending timers of FlashList
// and TanStack Query would update the tree outside `act`.
afterEach(() => cleanup());

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en' }],
  useLocales: () => [{ languageCode: 'en' }],
  getCalendars: () => [{ timeZone: 'Asia/Jakarta' }],
}));

jest.mock('expo-font', () => ({
  isLoaded: () => true,
  loadAsync: async () => {},
  useFonts: () => [true, null],
}));

// Jest has no layout engine. With these sizes, a list renders its first 40 rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 2400 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 2400 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));
