import { Logger, runOnce } from 'graphile-worker';
import sql from 'sql-template-tag';
import type { Infrastructure } from '../../server/src/context.ts';
import { createPool } from '../../server/src/db/database.ts';
import type { JobHandler } from '../../server/src/jobs/job.ts';

const SILENT_LOGGER = new Logger(() => () => {});

/** Gives a test control over when graphile-worker runs jobs. */
export function createJobControls(
  { db, settings, logger }: Infrastructure,
  handlers: JobHandler[],
) {
  // A worker does not wait for a job's result to be stored. One connection keeps that write ahead
  // of its last query, so it is complete when runOnce resolves.
  const pgPool = createPool({ connectionString: settings.databaseUrl, max: 1 }, logger);

  /**
   * Gives every queued job one attempt, whatever its `run_at`, and also runs the immediate jobs
   * that those add. Returns the errors that they threw.
   */
  async function attemptJobs() {
    const errors: unknown[] = [];
    const tasks = handlers.map(handler => {
      const runTask = (payload: unknown) =>
        handler.run(payload).catch(error => {
          errors.push(error);
          throw error;
        });
      return [handler.name, runTask];
    });
    await db.query(sql`
      SELECT FROM graphile_worker.reschedule_jobs(
        ARRAY(SELECT id FROM graphile_worker.jobs WHERE run_at > now()), run_at := now())`);
    await runOnce({
      pgPool,
      taskList: Object.fromEntries(tasks),
      noHandleSignals: true,
      logger: SILENT_LOGGER,
    });
    return errors;
  }

  /** Like `attemptJobs`, but throws when a job fails. */
  async function runJobs() {
    const [error] = await attemptJobs();
    if (error) throw error;
  }

  /** Runs each periodic job once, then the queued jobs. */
  async function runPeriodicJobs() {
    for (const handler of handlers) if (handler.schedule) await handler.run({});
    await runJobs();
  }

  return { attemptJobs, runJobs, runPeriodicJobs, closeJobPool: () => pgPool.end() };
}
