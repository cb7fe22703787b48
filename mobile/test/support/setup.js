import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager, timeoutManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 15_000 });

// React Query's garbage collection timers would keep the Jest process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: (timer) => clearInterval(timer),
});

// Background refetches settle between a test's own act() calls.
notifyManager.setNotifyFunction((notify) => {
  act(() => {
    notify();
  });
});

// These library components update themselves from timers, which React reports as a missing act().
const SELF_UPDATING_COMPONENTS = ['BottomTabView', 'ForwardRef(FlashList)', 'ViewHolderCollection'];
const logError = globalThis.console.error;
globalThis.console.error = (message, ...details) => {
  const isActWarning = String(message).includes('was not wrapped in act');
  if (!isActWarning || !SELF_UPDATING_COMPONENTS.includes(details[0]))
    logError(message, ...details);
};

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
});

afterEach(() => {
  jest.useRealTimers();
});
