import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';
import { StartupError } from '../server/src/settings.ts';

const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];
const UNKNOWN_DATABASE_CODE = '3D000';

// A stock server accepts the operating-system user on its socket, but not over TCP.
function getLocalServerUrl(): string {
  const socketDirectory = SOCKET_DIRECTORIES.find(path => existsSync(`${path}/.s.PGSQL.5432`));
  const query = socketDirectory ? `?host=${socketDirectory}` : '';
  return `postgresql://${encodeURIComponent(userInfo().username)}@localhost/postgres${query}`;
}

/** Returns the URL of a database on the server that DATABASE_URL names, or on the local server. */
export function getDatabaseUrl(databaseName: string): string {
  const serverUrl = process.env.DATABASE_URL || getLocalServerUrl();
  // `new URL` rejects the socket form, postgresql://user@/name?host=/path.
  return serverUrl.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${databaseName}`);
}

function throwUnreachableError(error: NodeJS.ErrnoException): never {
  throw new StartupError(
    `Cannot use PostgreSQL (${error.message || error.code}). Start it, or set DATABASE_URL to ` +
      'postgresql://USER:PASSWORD@HOST/NAME for a user who may create databases.',
  );
}

/** Runs `work` on a connection to the maintenance database, which can create and drop others. */
export async function runAsAdmin<Result>(
  work: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  await client.connect().catch(throwUnreachableError);
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}

/** Takes a lock on the name, held until `admin` disconnects, and checks whether it exists. */
export async function lockDatabaseName(
  admin: pg.Client,
  name: string,
): Promise<{ exists: boolean }> {
  await admin.query('SELECT pg_advisory_lock(hashtext($1))', [name]);
  const { rowCount } = await admin.query('SELECT FROM pg_database WHERE datname = $1', [name]);
  return { exists: rowCount === 1 };
}

export async function createEmptyDatabase(admin: pg.Client, name: string): Promise<void> {
  await admin
    .query(`CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`)
    .catch(throwUnreachableError);
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const client = new pg.Client(databaseUrl);
  try {
    await client.connect();
    return await client.end();
  } catch (error) {
    const isMissing = error instanceof pg.DatabaseError && error.code === UNKNOWN_DATABASE_CODE;
    if (!isMissing) throwUnreachableError(error as Error);
  }

  const name = String(client.database);
  await runAsAdmin(async admin => {
    const { exists } = await lockDatabaseName(admin, name);
    if (!exists) await createEmptyDatabase(admin, name);
  });
}
