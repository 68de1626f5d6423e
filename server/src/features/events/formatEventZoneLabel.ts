import lookUpTimeZone from '@photostructure/tz-lookup';
import type { YogaEvent } from '@unfurl/contract';
import { formatWallTime } from '../../utils/timeZones.ts';
import { formatZoneLabel } from '../../utils/zoneLabels.ts';

/**
 * Names the event's clock after its town, as in "Ubud time". An event without a town, or whose
 * teacher chose a zone that differs from the venue's, takes the zone's own label.
 */
export function formatEventZoneLabel(
  { startAt, startLocal, timezone }: Pick<YogaEvent, 'startAt' | 'startLocal' | 'timezone'>,
  { locality, lat, lng }: Pick<YogaEvent, 'locality' | 'lat' | 'lng'>,
): string {
  if (locality === null || lat === null || lng === null) return formatZoneLabel(timezone);
  const venueWallTime = formatWallTime(new Date(startAt), lookUpTimeZone(lat, lng));
  return venueWallTime === startLocal ? `${locality} time` : formatZoneLabel(timezone);
}
