import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import createAppConfig from '../../app.config';

const PROJECT_ROOT = path.join(__dirname, '../..');
const BUILD_SETTINGS = {
  API_URL: 'https://api.naveta.test/',
  GOOGLE_MAPS_API_KEY: 'maps-key',
  APPLE_MERCHANT_ID: 'merchant.test.naveta',
};

describe('the introspected configuration', () => {
  let config;
  let manifest;
  let infoPlist;

  beforeAll(() => {
    const expoArguments = [
      require.resolve('expo/bin/cli'),
      'config',
      '--type',
      'introspect',
      '--json',
    ];
    const env = { ...process.env, ...BUILD_SETTINGS, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
    config = JSON.parse(execFileSync(process.execPath, expoArguments, { cwd: PROJECT_ROOT, env }));
    ({ manifest } = config._internal.modResults.android.manifest);
    ({ infoPlist } = config._internal.modResults.ios);
  });

  test('names the app', () => {
    expect(config).toMatchObject({
      name: 'Naveta',
      scheme: 'naveta',
      android: { package: 'ro.naveta.app' },
      ios: { bundleIdentifier: 'ro.naveta.app' },
    });
  });

  test('points at images that exist', () => {
    const [, splash] = config.plugins.find(([name]) => name === 'expo-splash-screen');
    const images = [config.icon, config.android.adaptiveIcon.foregroundImage, splash.image];
    expect(images.filter((image) => !existsSync(path.join(PROJECT_ROOT, image)))).toEqual([]);
  });

  test("holds the backend's address", () => {
    expect(config.extra.apiUrl).toBe('https://api.naveta.test');
  });

  test('gives the Google Maps key to both platforms', () => {
    expect(infoPlist.GMSApiKey).toBe('maps-key');
    expect(manifest.application[0]['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'maps-key' },
    });
  });

  test('enables Apple Pay and Google Pay', () => {
    expect(config._internal.modResults.ios.entitlements).toEqual({
      'com.apple.developer.in-app-payments': ['merchant.test.naveta'],
    });
    expect(manifest.application[0]['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.gms.wallet.api.enabled', 'android:value': 'true' },
    });
  });

  test('asks Android for the network, vibration and foreground location only', () => {
    const permissions = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
    expect(permissions.map(({ $ }) => $['android:name']).sort()).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ]);
  });

  test('asks iOS for location while in use only', () => {
    expect(Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([
      'NSLocationWhenInUseUsageDescription',
    ]);
  });

  test('explains the location permission in both languages', () => {
    expect(config.locales.en.ios.NSLocationWhenInUseUsageDescription).toContain('your location');
    expect(config.locales.ro.ios.NSLocationWhenInUseUsageDescription).toContain('locația');
  });

  test("switches Android's backup off", () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });
});

test.each([
  ['API_URL', undefined],
  ['API_URL', 'api.naveta.test'],
  ['API_URL', 'http://api.naveta.test'],
  ['GOOGLE_MAPS_API_KEY', undefined],
  ['APPLE_MERCHANT_ID', undefined],
  ['APPLE_MERCHANT_ID', 'ro.naveta'],
])('the build stops and names %s when it is %j', (name, value) => {
  const environment = jest.replaceProperty(process, 'env', { ...BUILD_SETTINGS, [name]: value });
  expect(() => createAppConfig({ projectRoot: PROJECT_ROOT })).toThrow(`Set ${name} to`);
  environment.restore();
});
