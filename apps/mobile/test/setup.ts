// The library's own clean-up lets timers fire first, outside act. Ours is at the end of this file.
import '@testing-library/react-native/dont-cleanup-after-each';
import { notifyManager, onlineManager } from '@tanstack/react-query';
import { act, cleanupAsync, configure } from '@testing-library/react-native';
import { queryClient } from '../src/services/queryClient';
import { signOut } from '../src/store/session';
import { server } from './server';
import { FakeSocket } from './socket';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});
jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => jest.requireActual('./notifications').notifications);
// The real icons load their font, and render again, after a test has ended.
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');
// Nothing has a size in Jest, and a list that has none renders no items.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(900),
    measureFirstChildLayout: box(900),
    measureItemLayout: box(100),
  };
});

// A first render compiles its screens, which on a busy machine outlasts the default second.
configure({ asyncUtilTimeout: 10_000 });

const defaults = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...defaults.queries, retry: false, gcTime: Infinity },
  mutations: { ...defaults.mutations, gcTime: Infinity },
});

// Answers reach the screens on a timer, which may fire between two steps of a test.
notifyManager.setNotifyFunction((notify) => act(notify));

// Node has these and Hermes does not.
for (const name of [
  'DisplayNames',
  'ListFormat',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
]) {
  delete Intl[name];
}

Object.assign(globalThis, { WebSocket: FakeSocket });

beforeEach(() => {
  server.reset();
  FakeSocket.reset();
});

afterEach(async () => {
  await cleanupAsync();
  await signOut();
  onlineManager.setOnline(true);
});
