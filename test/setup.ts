import { configure } from '@testing-library/react-native';
import fc from 'fast-check';
import 'react-native-gesture-handler/jestSetup';

fc.configureGlobal({ seed: 20270110 });
configure({ asyncUtilTimeout: 20_000 });

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
// expo-router's test library replaces reanimated with this mock, which lacks two functions.
jest.mock('react-native-reanimated/mock', () => {
  const mock = jest.requireActual('react-native-reanimated/mock');
  return { ...mock, makeMutable: mock.useSharedValue, useReducedMotion: () => true };
});
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
// The sheet's scroll view needs a native node handle, which jest does not have.
jest.mock('@gorhom/bottom-sheet', () => ({
  ...jest.requireActual('@gorhom/bottom-sheet'),
  __esModule: true,
  BottomSheetScrollView: require('react-native').ScrollView,
}));
// Nothing has a layout in jest, and FlashList renders no rows without one.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 412, height: 915 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 412, height: 915 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 412, height: 62 }),
}));

afterEach(() => {
  jest.useRealTimers();
});
