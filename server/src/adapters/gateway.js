/** Returns null when no gateway is configured. */
export function createGateway(_settings) {
  return null;
}
