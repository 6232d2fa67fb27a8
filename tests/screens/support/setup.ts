import { configure } from '@testing-library/react-native';

import { resetPhone } from './app';
import { FakeSocket } from './network';
import { NOW, server } from './server';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true],
  isLoaded: () => true,
}));
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => keychain.set(key, value),
    deleteItemAsync: async (key) => keychain.delete(key),
  };
});
jest.mock('@/lib/device/crashReporter', () => ({ reportError: jest.fn() }));
jest.mock('@/lib/device/buildSettings', () => ({
  buildSettings: {
    version: '1.0.0',
    get serverUrl() {
      return require('./server').server.origin;
    },
  },
}));
// Nothing has a size here, so lists are given one that shows some thirty rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(2000),
    measureFirstChildLayout: box(2000),
    measureItemLayout: box(64),
  };
});

// A test that passes only at its second try logs its first failure.
if (process.env.CI) jest.retryTimes(1, { logErrorsBeforeRetry: true });

// A wait ends as soon as it is met; the limit is only for a busy machine.
configure({ asyncUtilTimeout: 20_000 });

Object.assign(globalThis, { fetch: globalThis.nodeFetch, WebSocket: FakeSocket });

beforeAll(() => server.start());
beforeEach(() => server.clock.set(NOW));
afterEach(resetPhone);
afterAll(() => server.close());
