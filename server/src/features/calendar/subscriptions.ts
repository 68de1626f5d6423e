import type { CalendarSubscription } from '@unfurl/contract';
import { secondsInHour } from 'date-fns/constants';
import { subDays } from 'date-fns/subDays';
import sql from 'sql-template-tag';
import type { Infrastructure } from '../../context.ts';
import { createNotFoundError } from '../../http/httpError.ts';
import { computeKeyedHash, hashToken } from '../../utils/secrets.ts';
import { createViewer } from '../../views/viewer.ts';
import { listCalendarEntries } from './calendarEntries.ts';
import { renderCalendar } from './renderCalendar.ts';

const PAST_DAYS = 90;

// The address can be shown again at any time, yet a copy of the database does not reveal it.
function computeSignature({ settings }: Infrastructure, subscriptionId: string): string {
  return computeKeyedHash(settings.secretKey, `calendar:${subscriptionId}`).toString('base64url');
}

export async function getSubscription(
  context: Infrastructure,
  userId: string,
): Promise<CalendarSubscription> {
  const [subscription] = await context.db.query<{ id: string }>(sql`
    SELECT id FROM calendar_subscriptions WHERE user_id = ${userId}`);
  if (!subscription) return { url: null };
  const { id } = subscription;
  return {
    url: `${context.settings.publicUrl}/calendars/${id}/${computeSignature(context, id)}.ics`,
  };
}

/** Issues a new address, which revokes the previous one. */
export async function replaceSubscription(
  context: Infrastructure,
  userId: string,
): Promise<CalendarSubscription> {
  await context.db.query(sql`
    INSERT INTO calendar_subscriptions (user_id) VALUES (${userId})
    ON CONFLICT (user_id) DO UPDATE SET id = excluded.id`);
  return getSubscription(context, userId);
}

export async function revokeSubscription(
  { db }: Infrastructure,
  userId: string,
): Promise<CalendarSubscription> {
  await db.query(sql`DELETE FROM calendar_subscriptions WHERE user_id = ${userId}`);
  return { url: null };
}

export async function renderSubscription(
  context: Infrastructure,
  subscriptionId: string,
  signature: string,
): Promise<string> {
  const [subscription] = await context.db.query<{ userId: string }>(sql`
    SELECT user_id AS "userId" FROM calendar_subscriptions WHERE id = ${subscriptionId}`);
  // Comparing hashes keeps the comparison's duration from revealing the signature.
  const isSigned = hashToken(signature) === hashToken(computeSignature(context, subscriptionId));
  if (!subscription || !isSigned) throw createNotFoundError('calendar');

  const viewer = createViewer(context, subscription.userId);
  const isRecent = sql`target.end_at > ${subDays(viewer.now, PAST_DAYS)}`;
  const entries = await listCalendarEntries(context.db, viewer, isRecent);
  return renderCalendar(entries, { name: 'Unfurl', ttl: secondsInHour });
}
