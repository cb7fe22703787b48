import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

export const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

/**
 * Runs a Node script whose environment is `settings` and nothing else.
 *
 * `exited` resolves to `{ exitCode, output }`. `waitForOutput(pattern)` resolves to the match, and
 * rejects if the process ends first.
 */
export function startNodeProcess(nodeArguments, settings, { cwd = ROOT_DIRECTORY } = {}) {
  const child = spawn(process.execPath, nodeArguments, { cwd, env: settings });
  let output = '';
  let isRecording = true;
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (chunk) => {
      if (isRecording) output += chunk;
    });
  }
  const exited = once(child, 'close').then(([exitCode]) => ({ exitCode, output }));

  return {
    pid: child.pid,
    exited,
    getOutput: () => output,
    /** Stops recording output, which a long run would pile up in memory. */
    discardOutput() {
      isRecording = false;
    },
    async waitForOutput(pattern) {
      let hasExited = false;
      while (!pattern.test(output)) {
        if (hasExited) throw new Error(`${nodeArguments[0]} ended before ${pattern}:\n${output}`);
        hasExited = await Promise.race([exited, once(child.stdout, 'data').then(() => false)]);
      }
      return pattern.exec(output);
    },
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}

/** Starts the production backend, as `npm start` does, and resolves once it listens. */
export async function startProductionServer(settings, options) {
  const server = startNodeProcess(['server/src/main.js'], { PORT: '0', ...settings }, options);
  const [, port] = await server.waitForOutput(/"port":(\d+),"msg":"listening"/);
  return { ...server, url: `http://127.0.0.1:${port}` };
}
