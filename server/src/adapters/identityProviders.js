import { createAppleProvider } from './identity/apple.js';
import { createGoogleProvider } from './identity/google.js';

/** Returns the configured providers by name. See identity/openIdProvider.js for their methods. */
export function createIdentityProviders(settings) {
  return {
    ...(settings.GOOGLE_CLIENT_ID && { google: createGoogleProvider(settings) }),
    ...(settings.APPLE_CLIENT_ID && { apple: createAppleProvider(settings) }),
  };
}
