const path = require('node:path');
const { version } = require('../package.json');

const BRAND_COLOR = '#047857';
const DARK_BRAND_COLOR = '#065F46';

const LOCATION_PURPOSE = {
  en: 'Naveta uses your location to fill in your pickup address and to show orders near you.',
  ro: 'Naveta îți folosește locația ca să completeze adresa de ridicare și să îți arate comenzile din apropiere.',
};

/** Permissions that Expo's template and libraries add, and that the app does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

/** The stores need a number that rises with each release: version 1.2.3 gives 1002003. */
const BUILD_NUMBER = version.split('.').reduce((number, part) => number * 1000 + Number(part), 0);

/** Creates the Expo configuration of the app for the Expo project at `projectRoot`. */
function createExpoConfig({
  projectRoot,
  apiUrl,
  googleMapsApiKey,
  appleMerchantId,
  applicationId = 'ro.naveta.app',
}) {
  const resolveImage = (fileName) =>
    `./${path.relative(projectRoot, path.join(__dirname, '../assets/images', fileName))}`;

  return {
    name: 'Naveta',
    slug: 'naveta',
    version,
    scheme: 'naveta',
    platforms: ['android', 'ios'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: BRAND_COLOR,
    icon: resolveImage('icon.png'),
    locales: {
      en: { ios: { NSLocationWhenInUseUsageDescription: LOCATION_PURPOSE.en } },
      ro: { ios: { NSLocationWhenInUseUsageDescription: LOCATION_PURPOSE.ro } },
    },
    ios: {
      bundleIdentifier: applicationId,
      buildNumber: String(BUILD_NUMBER),
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      },
    },
    android: {
      package: applicationId,
      versionCode: BUILD_NUMBER,
      // The stored cache holds home addresses.
      allowBackup: false,
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
      adaptiveIcon: {
        backgroundColor: BRAND_COLOR,
        foregroundImage: resolveImage('adaptive-icon.png'),
        monochromeImage: resolveImage('adaptive-icon.png'),
      },
    },
    plugins: [
      ['expo-localization', { supportedLocales: Object.keys(LOCATION_PURPOSE) }],
      [
        'expo-location',
        {
          locationWhenInUsePermission: LOCATION_PURPOSE.en,
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          motionUsagePermission: false,
        },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        {
          image: resolveImage('splash-icon.png'),
          imageWidth: 140,
          backgroundColor: BRAND_COLOR,
          dark: { backgroundColor: DARK_BRAND_COLOR },
        },
      ],
      [
        'react-native-maps',
        { androidGoogleMapsApiKey: googleMapsApiKey, iosGoogleMapsApiKey: googleMapsApiKey },
      ],
      ['@rnw-community/react-native-payments/app.plugin', { merchantIdentifier: appleMerchantId }],
    ],
    extra: { apiUrl },
  };
}

module.exports = { createExpoConfig };
