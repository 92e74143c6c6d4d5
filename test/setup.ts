import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager, onlineManager, timeoutManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';
import { setUpTests } from 'react-native-reanimated';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

setUpTests();
configure({ asyncUtilTimeout: 10_000 });

// Query updates are rendered inside act(), and the cache's timers do not keep jest running.
notifyManager.setNotifyFunction((notify) => void act(notify));
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(Number(timer)),
  clearInterval: (timer) => clearInterval(Number(timer)),
});

// A toast is added on the next animation frame, which a test has no reason to wait for.
const requestFrame = requestAnimationFrame;
globalThis.requestAnimationFrame = (callback) =>
  requestFrame((time) => void act(() => callback(time)));

// FlatList renders further rows from a timer that a test has no reason to wait for.
const { error } = console;
console.error = (...values) => {
  if (!(String(values[0]).includes('not wrapped in act') && values[1] === 'VirtualizedList'))
    error(...values);
};

// react-native-toast-notifications imports React Native's deprecated SafeAreaView.
const { warn } = console;
console.warn = (...values) => {
  if (!String(values[0]).startsWith('SafeAreaView has been deprecated')) warn(...values);
};

beforeEach(async () => {
  await AsyncStorage.clear();
  onlineManager.setOnline(true);
});
