import { generateKeyPairSync } from 'node:crypto';

import { startHttpServer } from '../httpServer.js';

/**
 * Starts two OpenID providers on loopback, which behave as Google's and Apple's do. `settings`
 * point the server at them, and `revokedSubjects` lists the Apple users whose token was revoked.
 *
 * `setMode` takes 'up' or 'down' (every request gets a 503).
 */
export async function startIdentityProvider({ publicUrl }) {
  const server = await startHttpServer();
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const settings = {
    GOOGLE_ISSUER: `${server.url}/google`,
    GOOGLE_CLIENT_ID: 'naveta-development',
    GOOGLE_CLIENT_SECRET: 'a development secret that protects nothing',
    APPLE_ISSUER: `${server.url}/apple`,
    APPLE_CLIENT_ID: 'example.naveta.sign-in',
    APPLE_TEAM_ID: 'TEAM000000',
    APPLE_KEY_ID: 'KEY0000000',
    APPLE_PRIVATE_KEY: privateKey.export({ type: 'pkcs8', format: 'pem' }),
  };
  const revokedSubjects = [];
  let mode = 'up';
  let appPromise;

  // oidc-provider is slow to load and most tests never call it, so it loads on first use.
  function loadApp() {
    appPromise ??= import('./providerApp.js').then(({ createProviderApp }) =>
      createProviderApp({ publicUrl, settings, revokedSubjects }),
    );
    return appPromise;
  }

  server.setHandler(async (request, response) => {
    if (mode === 'down') {
      response.writeHead(503).end();
      return;
    }
    const app = await loadApp();
    app(request, response);
  });

  return {
    settings,
    revokedSubjects,
    loadApp,
    setMode(nextMode) {
      mode = nextMode;
    },
    stop: server.stop,
  };
}
