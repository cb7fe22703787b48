/** Prefixes of the packages that ship untranspiled code or ES modules only. */
const TRANSFORMED_PACKAGES = [
  '@expo',
  '@formatjs',
  '@google/react-native-make-payment',
  '@react-native',
  '@react-navigation',
  '@rnw-community',
  '@shopify/flash-list',
  'expo',
  'kdbush',
  'react-native',
  'standard-navigation',
  'supercluster',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.{js,jsx}'],
    setupFiles: [
      '<rootDir>/test/support/hermesBuiltIns.js',
      '<rootDir>/test/support/nativeMocks.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
    // Animated clears an immediate from an earlier test. A fake handle would stall Node's own queue.
    fakeTimers: { doNotFake: ['setImmediate', 'clearImmediate'] },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first test of a run also pays for transforming the lazily loaded modules.
  testTimeout: 120_000,
};
