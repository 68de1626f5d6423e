import { parseCronItems, run as runWorker } from 'graphile-worker';
import type { Infrastructure } from '../context.ts';
import { createPool } from '../db/database.ts';
import type { JobHandler } from './job.ts';
import { createWorkerLogger } from './workerLogger.ts';

const JOB_CONCURRENCY = 4;

/** Runs queued and periodic jobs until the returned function is called. */
export async function startJobRunner(
  { settings, logger }: Infrastructure,
  handlers: JobHandler[],
): Promise<() => Promise<void>> {
  const pgPool = createPool(
    { connectionString: settings.databaseUrl, max: JOB_CONCURRENCY },
    logger,
  );
  const cronItems = handlers.flatMap(({ name, schedule }) =>
    schedule ? [{ task: name, match: schedule, options: { maxAttempts: 1, jobKey: name } }] : [],
  );
  const runner = await runWorker({
    pgPool,
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    logger: createWorkerLogger(logger),
    taskList: Object.fromEntries(handlers.map(handler => [handler.name, handler.run])),
    parsedCronItems: parseCronItems(cronItems),
  });
  return async () => {
    await runner.stop();
    await pgPool.end();
  };
}
