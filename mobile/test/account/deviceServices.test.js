// The libraries' own JavaScript runs here. Only their native modules are replaced.
import { File } from 'expo-file-system';
import NativeSecureStore from 'expo-secure-store/build/ExpoSecureStore';
import NativeSharing from 'expo-sharing/build/SharingNativeModule';
import NativeWebBrowser from 'expo-web-browser/build/ExpoWebBrowser';
import { AppState, Linking, Platform } from 'react-native';
import { fileSharer } from '../../services/device/fileSharer';
import { secureTokenStore } from '../../services/device/secureTokenStore';
import { signInBrowser } from '../../services/device/signInBrowser';

jest.mock('expo-secure-store/build/ExpoSecureStore', () => {
  const values = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getValueWithKeyAsync: async (key) => values.get(key) ?? null,
    setValueWithKeyAsync: jest.fn(async (value, key) => values.set(key, value)),
    deleteValueWithKeyAsync: async (key) => values.delete(key),
  };
});
jest.mock('expo-sharing/build/SharingNativeModule', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-web-browser/build/ExpoWebBrowser', () => ({
  openAuthSessionAsync: jest.fn(),
  openBrowserAsync: async () => ({ type: 'opened' }),
}));

describe('secureTokenStore', () => {
  test('returns the stored token', async () => {
    await secureTokenStore.setToken('token');
    expect(await secureTokenStore.getToken()).toBe('token');
  });

  test('returns null after the token is cleared', async () => {
    await secureTokenStore.setToken('token');
    await secureTokenStore.clearToken();
    expect(await secureTokenStore.getToken()).toBeNull();
  });

  test('keeps a named token apart from the session token', async () => {
    await secureTokenStore.setToken('old token', 'signedOutToken');
    await secureTokenStore.clearToken();
    expect(await secureTokenStore.getToken('signedOutToken')).toBe('old token');
  });

  test('binds the token to this device', async () => {
    await secureTokenStore.setToken('token');
    const [, , options] = NativeSecureStore.setValueWithKeyAsync.mock.lastCall;
    expect(options.keychainAccessible).toBe(NativeSecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY);
  });
});

describe('fileSharer', () => {
  /** Returns the file that the share sheet was given. */
  async function shareContent(content) {
    await fileSharer.shareFile({
      fileName: 'data.json',
      mimeType: 'application/json',
      content,
      title: 'Data',
    });
    return new File(NativeSharing.shareAsync.mock.lastCall[0]);
  }

  test('shares the latest content under a reused name', async () => {
    await shareContent('{"city":"București"}');
    const file = await shareContent('{"city":"Iași"}');
    expect(await file.text()).toBe('{"city":"Iași"}');
  });

  test('deletes what it shared, and can do so twice', async () => {
    const file = await shareContent('{}');
    await fileSharer.deleteFiles();
    await fileSharer.deleteFiles();
    expect(file.exists).toBe(false);
  });
});

describe('signInBrowser', () => {
  const openSession = () =>
    signInBrowser.openSession('https://provider.test/auth', 'naveta://welcome');

  /** Runs a session that ends at `url`, or is closed if that is null, as each platform reports it. */
  const runSession = Platform.select({
    ios(url) {
      NativeWebBrowser.openAuthSessionAsync.mockResolvedValue({
        type: url ? 'success' : 'cancel',
        url,
      });
      return openSession();
    },
    android(url) {
      const session = openSession();
      if (url) Linking.addEventListener.mock.lastCall[1]({ url });
      AppState.addEventListener.mock.lastCall[1]('active');
      return session;
    },
  });

  test('resolves with the redirect', async () => {
    const url = 'naveta://welcome?providerCode=abc';
    expect(await runSession(url)).toBe(url);
  });

  test('resolves with null when the user closes it', async () => {
    expect(await runSession(null)).toBeNull();
  });
});
