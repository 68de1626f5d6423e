import { pino, type Logger } from 'pino';

const EMAIL_PATTERN = /[\w.+'-]+@[\w-]+(\.[\w-]+)+/g;

// Library errors carry query parameters, recipients and request bodies in their other properties.
function serializeError(error: Error & { code?: unknown }): object {
  return {
    type: error.name,
    code: error.code,
    stack: (error.stack ?? String(error)).replace(EMAIL_PATTERN, '[address]'),
  };
}

export function createLogger(level: string): Logger {
  // Buffering saves a system call per request. The buffer is also flushed on exit.
  const destination = pino.destination({ sync: false, minLength: 4096, periodicFlush: 250 });
  return pino({ level, serializers: { err: serializeError } }, destination);
}
