import { once } from 'node:events';
import { createServer } from 'node:http';

import { StartupError } from '../config/StartupError.js';

const SERVER_OPTIONS = {
  // Longer than the 10 s between polls and than the 60 s idle timeout of common proxies.
  keepAliveTimeout: 65_000,
  headersTimeout: 15_000,
  requestTimeout: 30_000,
};
const SHUTDOWN_TIMEOUT_MS = 25_000;
const IDLE_CHECK_INTERVAL_MS = 100;

/** Lets requests in flight finish, and closes each connection once it is idle. */
async function closeGracefully(server) {
  const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const deadlineTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(server.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(deadlineTimer);
}

export async function startListener(app, { HOST, PORT }) {
  const server = createServer(SERVER_OPTIONS, app);
  try {
    await once(server.listen(PORT, HOST), 'listening');
  } catch (error) {
    throw new StartupError(
      `Cannot listen on ${HOST}:${PORT} (${error.code}): check HOST and PORT.`,
    );
  }
  return { port: server.address().port, stop: () => closeGracefully(server) };
}
