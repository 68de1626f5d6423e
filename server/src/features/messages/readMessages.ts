import type { Message, PagedList, PageQuery } from '@unfurl/contract';
import sql from 'sql-template-tag';
import type { Queryable } from '../../db/database.ts';
import { buildPage, createTimeKeyset, type PageRow } from '../../db/paging.ts';
import { createNotFoundError } from '../../http/httpError.ts';
import { JsonText } from '../../http/jsonText.ts';
import { selectIsMessageVisible, selectMessageJson } from '../../views/messageJson.ts';

export async function getMessage(
  db: Queryable,
  viewerId: string,
  messageId: string,
): Promise<JsonText<Message>> {
  const [row] = await db.query<{ json: string }>(sql`
    SELECT ${selectMessageJson(sql`message.id`)} AS json FROM messages message
    WHERE message.id = ${messageId} AND ${selectIsMessageVisible(viewerId)}`);
  if (!row) throw createNotFoundError('message');
  return new JsonText(row.json);
}

/** Lists those of the author's messages that the viewer may read, newest first. */
export async function listMessages(
  db: Queryable,
  viewerId: string,
  authorId: string,
  { cursor, limit }: PageQuery,
): Promise<JsonText<PagedList<Message>>> {
  const keyset = createTimeKeyset(['message.created_at', 'message.id'], 'DESC', cursor);
  const rows = await db.query<PageRow>(sql`
    SELECT ${selectMessageJson(sql`message.id`)} AS json, ${keyset.cursor} AS cursor
    FROM messages message
    WHERE message.author_id = ${authorId} AND ${selectIsMessageVisible(viewerId)} ${keyset.filter}
    ORDER BY ${keyset.order} LIMIT ${limit + 1}`);
  return buildPage(rows, limit);
}
