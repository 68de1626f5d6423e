import sql, { raw } from 'sql-template-tag';
import { parseModerationCommand } from '../../server/src/features/safety/moderationCommand.ts';
import { getBody } from './httpClient.ts';

export function blockUser(blocker, blocked) {
  return getBody(blocker.post('/blocks', { userId: blocked.id }));
}

export function postReport(reporter, targetType, target, fields = {}) {
  return reporter.post('/reports', { targetType, targetId: target.id, reason: 'spam', ...fields });
}

export async function runModeration(server, ...args) {
  return parseModerationCommand(args)(server.context);
}

/**
 * Returns "schema.table: text" for each of `texts` that occurs in any row of any table. It skips
 * `payment_stand_in`, which represents the card processor's records and not the server's.
 */
export async function findTextInDatabase(server, texts) {
  const tables = await server.db.query(sql`
    SELECT format('%I.%I', nspname, relname) AS name
    FROM pg_class JOIN pg_namespace ON pg_namespace.oid = relnamespace
    WHERE relkind IN ('r', 'm')
      AND nspname NOT IN ('pg_catalog', 'information_schema', 'payment_stand_in')`);
  const matches = [];
  for (const { name } of tables) {
    const rows = await server.db.query(sql`
      SELECT DISTINCT term FROM ${raw(name)} table_row, unnest(${texts}::text[]) term
      WHERE strpos(lower(table_row::text), lower(term)) > 0`);
    matches.push(...rows.map(row => `${name}: ${row.term}`));
  }
  return matches;
}
