import 'react-native-gesture-handler/jestSetup';

import { cleanup } from '@testing-library/react-native/pure';

// The library's own cleanup first yields to the event loop, where the pending timers of FlashList
// and TanStack Query would update the tree outside `act`.
afterEach(() => cleanup());

// React captures a stack for each element that it creates, and Jest's limit is 100 frames.
Error.stackTraceLimit = 10;

// React reads this clock for each component, and the preset's mock function records every call.
performance.now = Date.now;

// Each export of React Native is a getter that calls `require`, which is slow under Jest.
jest.mock('react-native', () => {
  const cache = {};
  return new Proxy(jest.requireActual('react-native'), {
    get: (exports, name) => (cache[name] ??= exports[name]),
  });
});

// The preset wraps each of these host components in a class, which doubles the depth of a tree.
jest.mock('react-native/Libraries/Text/Text', () => ({ __esModule: true, default: 'Text' }));
jest.mock('react-native/Libraries/Components/View/View', () => ({
  __esModule: true,
  default: 'View',
}));

// The ref of a host component is null without `createNodeMock`, and FlashList waits for its refs.
jest.mock('react-test-renderer', () => {
  const renderer = jest.requireActual('react-test-renderer');
  const createNodeMock = () => ({ measure() {}, measureInWindow() {}, measureLayout() {} });
  return {
    ...renderer,
    create: (element, options) => renderer.create(element, { createNodeMock, ...options }),
  };
});

// The real library needs its Babel plugin.
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-localization', () => require('./localization'));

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
