import { StartupError } from '@naveta/server/src/config/StartupError.js';
import which from 'which';

const EXECUTABLE_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** Returns the path of the executable named by CHROMIUM_PATH, else of the system's Chromium. */
export function findChromium(environment = process.env) {
  const candidates = environment.CHROMIUM_PATH ? [environment.CHROMIUM_PATH] : EXECUTABLE_NAMES;
  const executablePath = candidates
    .map((candidate) => which.sync(candidate, { path: environment.PATH, nothrow: true }))
    .find(Boolean);
  if (!executablePath) {
    throw new StartupError(
      'Chromium was not found: install it, or set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
}

export function getLaunchOptions() {
  return {
    executablePath: findChromium(),
    // No name but loopback resolves, so a test cannot reach the internet.
    args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost'],
  };
}
