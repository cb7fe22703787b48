/** A fault that an operator can fix. Entry points print its message alone, with no stack trace. */
export class StartupError extends Error {
  name = 'StartupError';
}
