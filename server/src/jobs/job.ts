import sql from 'sql-template-tag';
import type { Queryable } from '../db/database.ts';

/** Names a queued job and its payload type. Payloads carry ids, never personal text. */
export interface JobType<Payload> {
  name: string;
  /** Retries back off exponentially; the default of 25 attempts spans about three days. */
  maxAttempts?: number;
  /** Lower numbers run first. Defaults to 0. */
  priority?: number;
  /** Never set. It only carries the type parameter. */
  payloadType?: Payload;
}

/** A job can run more than once, so `run` must be idempotent. */
export interface JobHandler {
  name: string;
  /** A cron expression, for a periodic job. */
  schedule?: string;
  /** Runs on separate workers, so that a stalled outside service cannot delay other jobs. */
  isSlow?: boolean;
  run: (payload: unknown) => Promise<void>;
}

export const EVERY_MINUTE = '* * * * *';
export const EVERY_HOUR = '17 * * * *';
export const EVERY_DAY = '0 8 * * *';

export function handleJob<Payload>(
  type: JobType<Payload>,
  run: (payload: Payload) => Promise<void>,
): JobHandler {
  return { name: type.name, run: payload => run(payload as Payload) };
}

export function definePeriodicJob(
  name: string,
  schedule: string,
  run: () => Promise<void>,
): JobHandler {
  return { name, schedule, run };
}

/** Adds one job per payload. They become visible when the caller's transaction commits. */
export async function enqueueJobs<Payload>(
  transaction: Queryable,
  type: JobType<Payload>,
  payloads: NoInfer<Payload>[],
  { runAt }: { runAt?: Date } = {},
): Promise<void> {
  if (payloads.length === 0) return;
  const specs = payloads.map(payload => ({
    identifier: type.name,
    payload,
    run_at: runAt,
    max_attempts: type.maxAttempts,
    priority: type.priority,
  }));
  await transaction.query(sql`
    SELECT FROM graphile_worker.add_jobs(ARRAY(
      SELECT json_populate_recordset(NULL::graphile_worker.job_spec, ${JSON.stringify(specs)})
    ))`);
}
