const { createExpoConfig } = require('./config/expo.config');

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

function isSecureUrl(text) {
  if (!URL.canParse(text)) return false;
  const { protocol, hostname } = new URL(text);
  return protocol === 'https:' || (protocol === 'http:' && LOOPBACK_HOSTS.includes(hostname));
}

const BUILD_SETTINGS = {
  API_URL: { expected: "the backend's https:// address", isValid: isSecureUrl },
  GOOGLE_MAPS_API_KEY: {
    expected: 'a key for the Google Maps SDKs for Android and iOS',
    isValid: (text) => text.trim() !== '',
  },
  APPLE_MERCHANT_ID: {
    expected: 'an Apple Pay identifier that starts with "merchant."',
    isValid: (text) => text.startsWith('merchant.'),
  },
};

function assertBuildSettings(environment) {
  const problems = Object.entries(BUILD_SETTINGS)
    .filter(([name, { isValid }]) => !isValid(environment[name] ?? ''))
    .map(([name, { expected }]) => `Set ${name} to ${expected}.`);
  if (problems.length > 0) throw new Error([...problems, 'See docs/phone-app.md.'].join('\n'));
}

module.exports = ({ projectRoot }) => {
  assertBuildSettings(process.env);
  return createExpoConfig({
    projectRoot,
    apiUrl: process.env.API_URL.replace(/\/+$/, ''),
    googleMapsApiKey: process.env.GOOGLE_MAPS_API_KEY,
    appleMerchantId: process.env.APPLE_MERCHANT_ID,
  });
};
