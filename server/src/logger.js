import pino from 'pino';

/** One write for many lines. pino flushes the rest when the process exits. */
const BUFFERED_OUTPUT = { sync: false, minLength: 8192, periodicFlush: 200 };

/**
 * Messages from PostgreSQL, SMTP and HTTP clients can quote a user's data, so an error that carries
 * a code is logged by that code and its stack frames alone.
 */
function serializeError(error) {
  const source = error.parent ?? error;
  return {
    type: error.name,
    code: source.code,
    constraint: source.constraint,
    message: source.code ? undefined : error.message,
    stack: error.stack?.split('\n').filter((line) => line.startsWith('    at ')),
    cause: error.cause instanceof Error ? serializeError(error.cause) : undefined,
  };
}

/** Writes JSON lines. Log an error as `logger.error({ error }, 'what failed')`. */
export function createLogger(level, destination = pino.destination(BUFFERED_OUTPUT)) {
  return pino({ level, errorKey: 'error', serializers: { error: serializeError } }, destination);
}
