import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Reanimated's mock lacks `useReducedMotion`, and creates new shared values on every render.
jest.mock('react-native-reanimated', () => {
  const { useState } = require('react');
  const { useSharedValue: createSharedValue, ...mock } = require('react-native-reanimated/mock');
  return {
    ...mock,
    useReducedMotion: () => false,
    useSharedValue: (value) => useState(() => createSharedValue(value))[0],
  };
});

// FlashList's own jestSetup is broken in 2.0.2.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));
