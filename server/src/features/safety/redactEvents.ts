import sql from 'sql-template-tag';
import type { Queryable } from '../../db/database.ts';
import { cancelEvents } from '../events/cancelEvents.ts';

/**
 * Cancels the events that have not ended, and erases the text, location and photo of all of
 * them. They stay in students' history under a generic title, such as "Vinyasa class".
 */
export async function redactEvents(
  transaction: Queryable,
  eventIds: string[],
  options: { note: string | null; now: Date },
): Promise<void> {
  await cancelEvents(transaction, eventIds, options);
  await transaction.query(sql`DELETE FROM event_changes WHERE event_id = ANY (${eventIds})`);
  await transaction.query(sql`
    DELETE FROM photos WHERE id IN (SELECT photo_id FROM events WHERE id = ANY (${eventIds}))`);
  // An event that is still published here has ended, and only a completed one may lack a location.
  await transaction.query(sql`
    UPDATE events SET
      status = CASE status WHEN 'published' THEN 'completed' ELSE status END,
      title = CASE styles[1] WHEN 'other' THEN 'Yoga' ELSE initcap(styles[1]) END
        || ' ' || CASE type WHEN 'other' THEN 'event' ELSE type END,
      description = '', venue_name = NULL, address = NULL, address_private = false,
      lat = NULL, lng = NULL, online_url = NULL, idempotency_key = NULL,
      cancellation_note = CASE status WHEN 'cancelled' THEN ${options.note} END,
      updated_at = ${options.now}, revision = revision + 1
    WHERE id = ANY (${eventIds})`);
}
