import { tzOffset } from '@date-fns/tz';
import lookUpTimeZone from '@photostructure/tz-lookup';
import {
  isCurrency,
  type GeoPoint,
  type TimeZoneOption,
  type Venue,
  type VenueDefaults,
} from '@unfurl/contract';
import { countries, type TCountryCode } from 'countries-list';
import sql from 'sql-template-tag';
import type { Queryable } from '../../db/database.ts';
import { listTimeZones, parseTimeZone } from '../../utils/timeZones.ts';
import { formatZoneLabel } from '../../utils/zoneLabels.ts';
import { findNearestTown } from '../places/findNearestTown.ts';

const MAX_VENUE_COUNT = 12;

export function listVenues(db: Queryable, teacherId: string): Promise<Venue[]> {
  return db.query<Venue>(sql`
    SELECT venue_name AS "venueName", address, address_private AS "addressPrivate", lat, lng,
      timezone, currency
    FROM (
      SELECT DISTINCT ON (lower(venue_name), lower(address)) * FROM events
      WHERE teacher_id = ${teacherId} AND lat IS NOT NULL AND status <> 'cancelled'
      ORDER BY lower(venue_name), lower(address), updated_at DESC
    ) latest_use
    ORDER BY updated_at DESC LIMIT ${MAX_VENUE_COUNT}`);
}

export async function getVenueDefaults(db: Queryable, point: GeoPoint): Promise<VenueDefaults> {
  const town = await findNearestTown(db, point);
  const country = town && countries[town.countryCode as TCountryCode];
  return {
    timezone: parseTimeZone(town?.timezone ?? lookUpTimeZone(point.lat, point.lng), 'lat'),
    currency: country?.currency.find(isCurrency) ?? null,
  };
}

export function listTimeZoneOptions(now: Date): TimeZoneOption[] {
  return listTimeZones().map(timezone => ({
    timezone,
    zoneLabel: formatZoneLabel(timezone),
    offsetMinutes: tzOffset(timezone, now),
  }));
}
