import { setTimeout as sleep } from 'node:timers/promises';
import sql from 'sql-template-tag';
import type { Infrastructure } from '../../context.ts';
import { createDatabase, type Queryable } from '../../db/database.ts';
import { HttpError } from '../../http/httpError.ts';
import { importBundledPlaces, type LoadOptions } from './import/bundledPlaces.ts';

const LOCK_POLL_INTERVAL_MS = 1000;
const RETRY_DELAY_MS = 10_000;
const LOCK_KEY = sql`hashtext('unfurl gazetteer')`;

export async function isGazetteerLoaded(db: Queryable): Promise<boolean> {
  const rows = await db.query(sql`SELECT FROM gazetteer_status`);
  return rows.length > 0;
}

/** A partly loaded gazetteer would miss a town, or match another town of the same name. */
export async function requireGazetteer(db: Queryable): Promise<void> {
  if (await isGazetteerLoaded(db)) return;
  throw new HttpError('unavailable', 'Places are still loading. Try again in a minute.', {
    retryAfterSeconds: 30,
  });
}

export async function markGazetteerLoaded(db: Queryable): Promise<void> {
  await db.query(sql`INSERT INTO gazetteer_status VALUES (true) ON CONFLICT DO NOTHING`);
}

/** An import aggregates and analyses whole tables, which can take longer than any request may. */
export async function disableStatementTimeout(connection: Queryable): Promise<void> {
  await connection.query(sql`SET statement_timeout = 0`);
}

async function tryAcquireLock(connection: Queryable): Promise<boolean> {
  const { isAcquired } = await connection.queryOne<{ isAcquired: boolean }>(
    sql`SELECT pg_try_advisory_lock(${LOCK_KEY}) AS "isAcquired"`,
  );
  return isAcquired;
}

/**
 * Resolves once this or another process has loaded the gazetteer. `connection` must be a pool of
 * one, because its session holds the lock. Every write is an upsert, so an interrupted load is
 * simply repeated.
 */
export async function ensureGazetteer(connection: Queryable, options: LoadOptions): Promise<void> {
  while (!(await tryAcquireLock(connection))) {
    await sleep(LOCK_POLL_INTERVAL_MS, null, { signal: options.signal });
  }
  try {
    if (await isGazetteerLoaded(connection)) return;
    await importBundledPlaces(connection, options);
    await markGazetteerLoaded(connection);
  } finally {
    await connection.query(sql`SELECT pg_advisory_unlock(${LOCK_KEY})`);
  }
}

/**
 * Loads the gazetteer if it is missing and then calls `onReady`, in the background and retrying on
 * failure. The returned function stops it.
 */
export function startGazetteerLoad(
  { settings, logger }: Infrastructure,
  onReady: (connection: Queryable, signal: AbortSignal) => Promise<void>,
): () => Promise<void> {
  const controller = new AbortController();
  const { signal } = controller;
  const connection = createDatabase({ ...settings, databasePoolSize: 1 }, logger);
  const onProgress = (percent: number): void => logger.info({ percent }, 'loading the gazetteer');

  async function loadWithRetries(): Promise<void> {
    while (!signal.aborted) {
      try {
        await disableStatementTimeout(connection);
        await ensureGazetteer(connection, { signal, onProgress });
        return await onReady(connection, signal);
      } catch (err) {
        if (signal.aborted) return;
        logger.error({ err, retryDelayMs: RETRY_DELAY_MS }, 'gazetteer load failed');
        // The sleep rejects only on abort, which ends the loop.
        await sleep(RETRY_DELAY_MS, null, { signal }).catch(() => {});
      }
    }
  }

  const completion = loadWithRetries().finally(() => connection.close());
  return () => {
    controller.abort();
    return completion;
  };
}
