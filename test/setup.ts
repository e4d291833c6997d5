import { notifyManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import { configureGlobal } from 'fast-check';

import { setWindowSize } from './support/windowSize';

// Only third-party native modules are mocked. The app's own services are injected as fakes.
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
// Expo Router's test library installs Reanimated's mock, which lacks useReducedMotion.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  __esModule: true,
  useReducedMotion: () => true,
}));
// Jest has no layout. FlashList's own jestSetup does the same but refers to a removed export.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 600 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 600 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

configureGlobal({ seed: 20_270_108, numRuns: 200 });
notifyManager.setNotifyFunction((notify) => act(notify));

beforeEach(() => setWindowSize());
