import type {
  NotificationKind,
  NotificationPreferences,
  NotificationPreferencesPatch,
} from '@unfurl/contract';
import sql from 'sql-template-tag';
import type { Queryable } from '../../db/database.ts';

const DEFAULT_PREFERENCES: NotificationPreferences = {
  newEvents: true,
  followerMessages: true,
  attendeeMessages: true,
  bookingConfirmations: true,
};

export async function getPreferences(
  db: Queryable,
  userId: string,
): Promise<NotificationPreferences> {
  const mutedRows = await db.query<{ kind: NotificationKind }>(sql`
    SELECT kind FROM muted_notifications WHERE user_id = ${userId}`);
  const preferences = { ...DEFAULT_PREFERENCES };
  for (const { kind } of mutedRows) preferences[kind] = false;
  return preferences;
}

export async function patchPreferences(
  db: Queryable,
  userId: string,
  patch: NotificationPreferencesPatch,
): Promise<NotificationPreferences> {
  const listKinds = (isEnabled: boolean): string[] =>
    Object.entries(patch).flatMap(([kind, value]) => (value === isEnabled ? [kind] : []));
  await db.query(sql`
    WITH unmuted AS (
      DELETE FROM muted_notifications WHERE user_id = ${userId} AND kind = ANY (${listKinds(true)})
    )
    INSERT INTO muted_notifications (user_id, kind)
    SELECT ${userId}, unnest(${listKinds(false)}::text[])
    ON CONFLICT DO NOTHING`);
  return getPreferences(db, userId);
}

export async function excludeMutedUsers(
  db: Queryable,
  userIds: string[],
  kind: NotificationKind,
): Promise<string[]> {
  const rows = await db.query<{ id: string }>(sql`
    SELECT id FROM unnest(${userIds}::uuid[]) AS id
    WHERE NOT EXISTS (SELECT FROM muted_notifications WHERE user_id = id AND kind = ${kind})`);
  return rows.map(row => row.id);
}
