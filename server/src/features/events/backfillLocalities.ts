import type { GeoPoint, YogaEvent } from '@unfurl/contract';
import sql from 'sql-template-tag';
import type { Queryable } from '../../db/database.ts';
import { findNearestTown } from '../places/findNearestTown.ts';
import { formatEventZoneLabel } from './formatEventZoneLabel.ts';

interface EventRow
  extends GeoPoint, Pick<YogaEvent, 'id' | 'locality' | 'startAt' | 'startLocal' | 'timezone'> {
  revision: number;
}

async function updateLocality(db: Queryable, event: EventRow): Promise<void> {
  const town = await findNearestTown(db, event);
  if (!town || town.name === event.locality) return;
  const zoneLabel = formatEventZoneLabel(event, { ...event, locality: town.name });
  // A concurrent edit raises the revision and looks the town up itself.
  await db.query(sql`
    UPDATE events SET locality = ${town.name}, zone_label = ${zoneLabel}
    WHERE id = ${event.id} AND revision = ${event.revision}`);
}

/**
 * Sets the town of each in-person event that has none. An event saved since `importStartedAt` is
 * looked up again too, because a partial import may have lacked its town and matched a neighbour.
 */
export async function backfillLocalities(
  db: Queryable,
  importStartedAt: Date,
  signal?: AbortSignal,
): Promise<void> {
  const events = await db.query<EventRow>(sql`
    SELECT id, revision, locality, lat, lng, timezone,
      format_instant(start_at) AS "startAt", start_local AS "startLocal"
    FROM events WHERE lat IS NOT NULL AND (locality IS NULL OR updated_at >= ${importStartedAt})`);
  for (const event of events) {
    signal?.throwIfAborted();
    await updateLocality(db, event);
  }
}
