// TZDate ignores its time zone when it is first loaded under fake timers.
import '@date-fns/tz';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager, onlineManager, timeoutManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import { WebSocket } from 'ws';

import { useSessionStore } from '@/store/session';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual<object>('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual<object>('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-worklets', () => jest.requireActual<object>('react-native-worklets/lib/module/mock'));
// The sheet library calls removeListener, which Reanimated's mock lacks.
jest.mock('react-native-reanimated/mock', () => jest.requireActual<object>('react-native-reanimated'));
// The root layout loads the fonts before any screen renders.
jest.mock('expo-font', () => ({ ...jest.requireActual<object>('expo-font'), isLoaded: () => true }));
jest.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));

Object.assign(globalThis, { WebSocket });
configure({ asyncUtilTimeout: 10_000 });
// Responses arrive over real HTTP at any time, so React is told that these updates are expected.
notifyManager.setNotifyFunction((notify) => act(notify));

beforeEach(async () => {
  onlineManager.setOnline(true);
  useSessionStore.setState(useSessionStore.getInitialState());
  await AsyncStorage.clear();
});

// Query garbage collection runs on timers of several minutes, which would keep Jest from exiting.
timeoutManager.setTimeoutProvider<NodeJS.Timeout>({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearTimeout: (timer) => {
    clearTimeout(timer);
  },
  clearInterval: (timer) => {
    clearInterval(timer);
  },
});
