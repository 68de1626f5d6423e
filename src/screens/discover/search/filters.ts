import {
  DEFAULT_RADIUS_KM,
  type EventSort,
  type EventType,
  type NamedPoint,
  type User,
  type YogaStyle,
} from '@unfurl/contract';
import type { DateFilter } from './dateFilter';

export interface DiscoverFilters {
  /** Null means anywhere. `radiusKm` and `sort` then have no effect. */
  place: NamedPoint | null;
  radiusKm: number;
  sort: EventSort;
  dates: DateFilter;
  styles: YogaStyle[];
  types: EventType[];
  includeOnline: boolean;
}

export type FilterName = Exclude<keyof DiscoverFilters, 'place'>;
export type FilterChanges = Partial<DiscoverFilters>;

/** "Clear all" applies these, and keeps the place. */
export const DEFAULT_FILTERS: Pick<DiscoverFilters, FilterName> = {
  radiusKm: DEFAULT_RADIUS_KM,
  sort: 'soonest',
  dates: 'any',
  styles: [],
  types: [],
  includeOnline: true,
};

export function getHomePlace({ homeName, homeLat, homeLng }: User): NamedPoint | null {
  if (homeLat === null || homeLng === null) return null;
  return { name: homeName || 'Home area', lat: homeLat, lng: homeLng };
}

/** Lists the filters that differ from their defaults and affect the results. */
export function listActiveFilters(filters: DiscoverFilters): FilterName[] {
  const hasPlace = filters.place !== null;
  const isActive: Record<FilterName, boolean> = {
    radiusKm: hasPlace && filters.radiusKm !== DEFAULT_FILTERS.radiusKm,
    sort: hasPlace && filters.sort !== DEFAULT_FILTERS.sort,
    dates: filters.dates !== DEFAULT_FILTERS.dates,
    styles: filters.styles.length > 0,
    types: filters.types.length > 0,
    includeOnline: !filters.includeOnline,
  };
  return (Object.keys(isActive) as FilterName[]).filter(name => isActive[name]);
}
