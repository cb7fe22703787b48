/** Returns the `settings` that point the server at this provider, and `stop()`. */
export async function startIdentityProvider(_options) {
  return { settings: {}, stop() {} };
}
