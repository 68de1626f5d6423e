import { runMigrations as runWorkerMigrations } from 'graphile-worker';
import { runner as runSchemaMigrations } from 'node-pg-migrate';
import { fileURLToPath } from 'node:url';
import type { Logger } from 'pino';
import { createWorkerLogger } from '../jobs/workerLogger.ts';
import { StartupError } from '../settings.ts';
import { createPool } from './database.ts';

export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies pending migrations. Processes that start together wait for one another. */
export async function migrateDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  const pool = createPool({ connectionString: databaseUrl }, logger);
  const client = await pool.connect().catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(`Cannot connect to DATABASE_URL: ${error.message || error.code}`);
  });
  try {
    await client.query(`SELECT pg_advisory_lock(hashtext('unfurl migrations'))`);
    await runWorkerMigrations({ pgPool: pool, logger: createWorkerLogger(logger) });
    await runSchemaMigrations({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'schema_migrations',
      singleTransaction: true,
      noLock: true,
      log: message => logger.debug(message),
    });
  } finally {
    client.release();
    await pool.end();
  }
}
