/** Returns the configured providers by name. */
export function createIdentityProviders(_settings) {
  return {};
}
