import { parseCronItems, run as runWorkers, type Runner } from 'graphile-worker';
import sql from 'sql-template-tag';
import type { Infrastructure } from '../context.ts';
import { createPool, type Queryable } from '../db/database.ts';
import { definePeriodicJob, EVERY_MINUTE, type JobHandler } from './job.ts';
import { createWorkerLogger } from './workerLogger.ts';

const WORKER_COUNT = 4;
const SLOW_WORKER_COUNT = 2;
const POOL_SIZE = 4;

/** graphile-worker keeps a killed process's jobs locked for four hours. No job of ours runs long. */
async function unlockAbandonedJobs(db: Queryable): Promise<void> {
  await db.query(sql`
    SELECT graphile_worker.force_unlock_workers(ARRAY(
      SELECT locked_by FROM graphile_worker.jobs WHERE locked_at < now() - INTERVAL '5 minutes'
    ))`);
}

/** Runs queued and periodic jobs until the returned function is called. */
export async function startJobRunner(
  { settings, logger, db }: Infrastructure,
  handlers: JobHandler[],
): Promise<() => Promise<void>> {
  const pgPool = createPool({ connectionString: settings.databaseUrl, max: POOL_SIZE }, logger);

  // graphile-worker does not await recording a job's result, so a database outage rejects there and
  // would end the process. The job stays locked until unlockAbandonedJobs releases it.
  process.on('unhandledRejection', err => logger.error({ err }, 'unhandled rejection'));

  function startWorkers(concurrency: number, workerHandlers: JobHandler[]): Promise<Runner> {
    const cronItems = workerHandlers.flatMap(({ name, schedule }) =>
      schedule
        ? [{ task: name, match: schedule, options: { maxAttempts: 1, jobKey: name, priority: -1 } }]
        : [],
    );
    return runWorkers({
      pgPool,
      concurrency,
      noHandleSignals: true,
      logger: createWorkerLogger(logger),
      taskList: Object.fromEntries(workerHandlers.map(handler => [handler.name, handler.run])),
      parsedCronItems: parseCronItems(cronItems),
    });
  }

  const unlockJob = definePeriodicJob('unlock_abandoned_jobs', EVERY_MINUTE, () =>
    unlockAbandonedJobs(db),
  );
  const quickHandlers = [unlockJob, ...handlers.filter(handler => !handler.isSlow)];
  const slowHandlers = handlers.filter(handler => handler.isSlow);
  const runners = [
    await startWorkers(WORKER_COUNT, quickHandlers),
    await startWorkers(SLOW_WORKER_COUNT, slowHandlers),
  ];

  return async () => {
    await Promise.all(runners.map(runner => runner.stop()));
    await pgPool.end();
  };
}
