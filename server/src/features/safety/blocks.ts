import type { PagedList, PageQuery, PersonSummary } from '@unfurl/contract';
import sql from 'sql-template-tag';
import type { Infrastructure } from '../../context.ts';
import type { Queryable } from '../../db/database.ts';
import { lockUserPair } from '../../db/locks.ts';
import { buildPage, createTimeKeyset, type PageRow } from '../../db/paging.ts';
import { createFieldError, createNotFoundError } from '../../http/httpError.ts';
import type { JsonText } from '../../http/jsonText.ts';
import { selectPersonJson } from '../../views/personJson.ts';

/** Idempotent. Removes the follows in both directions and leaves bookings unchanged. */
export async function blockUser(
  { db, clock }: Infrastructure,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  if (blockerId === blockedId) throw createFieldError('userId', 'You cannot block yourself');

  await db.runTransaction(async transaction => {
    const bothExist = await lockUserPair(transaction, [blockerId, blockedId]);
    if (!bothExist) throw createNotFoundError('person');

    await transaction.query(sql`
      INSERT INTO blocks (blocker_id, blocked_id, created_at)
      VALUES (${blockerId}, ${blockedId}, ${clock.now()}) ON CONFLICT DO NOTHING`);
    await transaction.query(sql`
      DELETE FROM follows
      WHERE (follower_id = ${blockerId} AND teacher_id = ${blockedId})
        OR (follower_id = ${blockedId} AND teacher_id = ${blockerId})`);
  });
}

export async function unblockUser(
  db: Queryable,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  await db.query(sql`
    DELETE FROM blocks WHERE blocker_id = ${blockerId} AND blocked_id = ${blockedId}`);
}

/** Lists the most recently blocked user first. */
export async function listBlockedUsers(
  db: Queryable,
  blockerId: string,
  { cursor, limit }: PageQuery,
): Promise<JsonText<PagedList<PersonSummary>>> {
  const keyset = createTimeKeyset(['block.created_at', 'block.blocked_id'], 'DESC', cursor);
  const rows = await db.query<PageRow>(sql`
    SELECT ${selectPersonJson('blocked')}::text AS json, ${keyset.cursor} AS cursor
    FROM blocks block JOIN users blocked ON blocked.id = block.blocked_id
    WHERE block.blocker_id = ${blockerId} ${keyset.filter}
    ORDER BY ${keyset.order} LIMIT ${limit + 1}`);
  return buildPage(rows, limit);
}
