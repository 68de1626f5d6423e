import { Logger as WorkerLogger } from 'graphile-worker';
import type { Logger } from 'pino';

export function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level, message) => {
    // The error serializer removes e-mail addresses, which a failed job's message can contain.
    if (['error', 'warning'].includes(level)) logger.warn({ err: message }, 'job worker');
    else logger.debug(message);
  });
}
