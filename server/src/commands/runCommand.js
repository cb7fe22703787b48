import { StartupError } from '../config/StartupError.js';

/** Runs an entry point. A StartupError ends the process with its message and exit code 1. */
export async function runCommand(command) {
  try {
    await command();
  } catch (error) {
    if (!(error instanceof StartupError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
