import type { EventSearchQuery, TeacherSearchQuery } from '@unfurl/contract';
import { resolveDateRange } from './dateFilter';
import type { DiscoverFilters } from './filters';

/** Everything that determines the results. */
export interface SearchCriteria extends DiscoverFilters {
  /** Trimmed. */
  text: string;
  /** The phone's date and IANA time zone. */
  today: string;
  timeZone: string;
}

type CircleQuery = Partial<Pick<EventSearchQuery, 'lat' | 'lng' | 'radiusKm'>>;

export function buildCircleQuery({ place, radiusKm }: DiscoverFilters): CircleQuery {
  return place ? { lat: place.lat, lng: place.lng, radiusKm } : {};
}

export function buildTeacherQuery(criteria: SearchCriteria): Partial<TeacherSearchQuery> {
  return { ...buildCircleQuery(criteria), q: criteria.text || undefined, styles: criteria.styles };
}

export function buildEventQuery(criteria: SearchCriteria): Partial<EventSearchQuery> {
  return {
    ...buildTeacherQuery(criteria),
    ...resolveDateRange(criteria.dates, criteria.today),
    tz: criteria.timeZone,
    type: criteria.types,
    includeOnline: criteria.includeOnline,
    sort: criteria.place ? criteria.sort : 'soonest',
  };
}
