import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import axios from 'axios';
import getPort from 'get-port';

import { spawnExpo } from '../expoCli.js';

const PREFERRED_PORT = 8081;
const RETRY_INTERVAL_MS = 250;

/** Starts Expo's development server for the dev entry. `exited` resolves when its process ends. */
export async function startAppServer({ backendUrl, isOnLan }) {
  const port = await getPort({ port: PREFERRED_PORT });
  const url = `http://localhost:${port}`;
  const child = spawnExpo(
    'dev',
    ['start', '--port', String(port), isOnLan ? '--lan' : '--localhost'],
    {
      environment: { EXPO_PUBLIC_BACKEND_URL: backendUrl },
      stdio: ['ignore', 'inherit', 'inherit'],
    },
  );
  const exited = once(child, 'exit');
  const http = axios.create({ baseURL: url, proxy: false, validateStatus: null });

  return {
    url,
    exited,

    /** Requests the browser's bundle, so that the first visit does not wait for the build. */
    async buildBundle() {
      while (child.exitCode === null && child.signalCode === null) {
        try {
          const { data: html } = await http.get('/');
          await http.get(/<script src="([^"]+)"/.exec(html)[1]);
          return;
        } catch (error) {
          if (!axios.isAxiosError(error)) throw error;
          await sleep(RETRY_INTERVAL_MS);
        }
      }
    },

    stop() {
      child.kill();
      return exited;
    },
  };
}
