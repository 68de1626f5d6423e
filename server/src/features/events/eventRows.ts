import type { EventStatus, SeriesScope } from '@unfurl/contract';
import sql, { raw, type Sql } from 'sql-template-tag';
import type { Queryable } from '../../db/database.ts';
import { lockEvents } from '../../db/locks.ts';
import { createNotFoundError } from '../../http/httpError.ts';
import type { Viewer } from '../../views/viewer.ts';
import type { EventDetails } from './eventDetails.ts';
import { formatEventZoneLabel } from './formatEventZoneLabel.ts';

export interface LockedEvent {
  id: string;
  seriesId: string | null;
  /** Reads `completed` as soon as the event has ended, before the periodic job stores that. */
  status: EventStatus;
  /** Confirmed bookings plus live holds. */
  takenSeatCount: number;
  imageUrl: string | null;
  details: EventDetails;
}

const DETAIL_COLUMNS = raw(`
  title, type, styles, capacity, description, photo_id, price_minor, currency,
  start_at, end_at, timezone, zone_label, start_local, end_local,
  mode, venue_name, locality, address, address_private, lat, lng, online_url`);

const DETAILS_JSON = raw(`json_build_object(
  'title', title, 'type', type, 'styles', styles, 'capacity', events.capacity,
  'description', description, 'photoId', photo_id,
  'price', json_build_object('priceMinor', price_minor, 'currency', currency),
  'times', json_build_object(
    'startAt', format_instant(start_at), 'endAt', format_instant(end_at), 'timezone', timezone,
    'startLocal', start_local, 'endLocal', end_local),
  'location', json_build_object(
    'mode', mode, 'venueName', venue_name, 'locality', locality, 'address', address,
    'addressPrivate', address_private, 'lat', lat, 'lng', lng, 'onlineUrl', online_url))`);

function listDetailValues({ price, times, location, ...details }: EventDetails): Sql {
  const zoneLabel = formatEventZoneLabel(times, location);
  return sql`
    ${details.title}, ${details.type}, ${details.styles}, ${details.capacity},
    ${details.description}, ${details.photoId}, ${price.priceMinor}, ${price.currency},
    ${times.startAt}, ${times.endAt}, ${times.timezone}, ${zoneLabel}, ${times.startLocal},
    ${times.endLocal}, ${location.mode}, ${location.venueName}, ${location.locality},
    ${location.address}, ${location.addressPrivate}, ${location.lat}, ${location.lng},
    ${location.onlineUrl}`;
}

/** Returns the new draft's id, or null when the teacher has already used `idempotencyKey`. */
export async function insertDraft(
  transaction: Queryable,
  { userId, now }: Viewer,
  details: EventDetails,
  keys: { seriesId?: string; idempotencyKey?: string | null },
): Promise<string | null> {
  const [draft] = await transaction.query<{ id: string }>(sql`
    INSERT INTO events (teacher_id, series_id, idempotency_key, created_at, updated_at, ${DETAIL_COLUMNS})
    VALUES (${userId}, ${keys.seriesId}, ${keys.idempotencyKey}, ${now}, ${now}, ${listDetailValues(details)})
    ON CONFLICT DO NOTHING RETURNING id`);
  return draft?.id ?? null;
}

export async function saveEventDetails(
  transaction: Queryable,
  eventId: string,
  details: EventDetails,
  now: Date,
): Promise<void> {
  await transaction.query(sql`
    UPDATE events
    SET (${DETAIL_COLUMNS}) = (${listDetailValues(details)}), updated_at = ${now}, revision = revision + 1
    WHERE id = ${eventId}`);
}

/**
 * Returns the id of the viewer's own event and, for `following`, those of the later events in its
 * series that have the same status. Anyone else's event is a 404.
 */
export async function listOwnEventIds(
  db: Queryable,
  viewer: Viewer,
  eventId: string,
  scope: SeriesScope,
): Promise<string[]> {
  const [row] = await db.query<{ ids: string[] }>(sql`
    SELECT target.id || ARRAY(
      SELECT id FROM events later
      WHERE ${scope === 'following'} AND later.series_id = target.series_id
        AND later.start_at > target.start_at AND later.status = target.status
    ) AS ids
    FROM events target WHERE target.id = ${eventId} AND target.teacher_id = ${viewer.userId}`);
  if (!row) throw createNotFoundError('event');
  return row.ids;
}

/** Locks and loads the events of `listOwnEventIds`, with `eventId` first. */
export async function lockOwnEvents(
  transaction: Queryable,
  viewer: Viewer,
  eventId: string,
  scope: SeriesScope,
): Promise<[LockedEvent, ...LockedEvent[]]> {
  const eventIds = await listOwnEventIds(transaction, viewer, eventId, scope);
  await lockEvents(transaction, eventIds, viewer.now);
  const events = await transaction.query<LockedEvent>(sql`
    SELECT id, series_id AS "seriesId", confirmed_count + pending_count AS "takenSeatCount",
      CASE WHEN status = 'published' AND end_at <= ${viewer.now} THEN 'completed' ELSE status END AS status,
      format_photo_url(photo_id) AS "imageUrl", ${DETAILS_JSON} AS details
    FROM events JOIN event_seats ON event_id = id
    WHERE id = ANY (${eventIds}) ORDER BY start_at`);

  // Another request may have deleted or cancelled some of them before the locks were granted.
  const target = events.find(event => event.id === eventId);
  if (!target) throw createNotFoundError('event');
  return [target, ...events.filter(event => event !== target && event.status === target.status)];
}
