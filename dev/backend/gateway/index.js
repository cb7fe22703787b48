/** Returns the `settings` that point the server at this gateway, and `stop()`. */
export async function startGateway(_options) {
  return { settings: {}, stop() {} };
}
