import { hash, randomBytes } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import {
  createEmptyDatabase,
  getDatabaseUrl,
  lockDatabaseName,
  runAsAdmin,
} from '../../dev/localDatabase.ts';
import { migrateDatabase, MIGRATIONS_DIRECTORY } from '../../server/src/db/migrate.ts';
import { createLogger } from '../../server/src/logger.ts';

export function computeMigrationsHash() {
  const sources = readdirSync(MIGRATIONS_DIRECTORY).map(
    fileName => fileName + readFileSync(`${MIGRATIONS_DIRECTORY}/${fileName}`, 'utf8'),
  );
  return hash('sha256', sources.join()).slice(0, 12);
}

const TEMPLATE_NAME = `unfurl_template_${computeMigrationsHash()}`;

function createTemplateIfMissing() {
  return runAsAdmin(async admin => {
    const { exists } = await lockDatabaseName(admin, TEMPLATE_NAME);
    if (exists) return;
    // The rename comes last, so an interrupted migration never becomes the template.
    const partialName = `${TEMPLATE_NAME}_partial`;
    await admin.query(`DROP DATABASE IF EXISTS ${partialName}`);
    await createEmptyDatabase(admin, partialName);
    await migrateDatabase(getDatabaseUrl(partialName), createLogger('error'));
    await admin.query(`ALTER DATABASE ${partialName} RENAME TO ${TEMPLATE_NAME}`);
  });
}

/** Clones a migrated, empty database. */
export async function createTestDatabase() {
  await createTemplateIfMissing();
  const name = `unfurl_test_${randomBytes(6).toString('hex')}`;
  await runAsAdmin(async admin => {
    await admin.query(`CREATE DATABASE ${name} TEMPLATE ${TEMPLATE_NAME}`);
    // Test data need not survive a crash of PostgreSQL itself.
    await admin.query(`ALTER DATABASE ${name} SET synchronous_commit = off`);
  });
  return {
    name,
    url: getDatabaseUrl(name),
    drop: () => runAsAdmin(admin => admin.query(`DROP DATABASE ${name} WITH (FORCE)`)),
  };
}
