import { once } from 'node:events';
import { createServer } from 'node:http';

/** Listens before it has a handler, so that the handler can be built knowing its own `url`. */
export async function startHttpServer({ host = '127.0.0.1', port = 0 } = {}) {
  const server = createServer({ keepAliveTimeout: 65_000 });
  await once(server.listen(port, host), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    setHandler: (handler) => server.on('request', handler),
    async stop() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
