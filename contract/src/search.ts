import * as yup from 'yup';
import { EVENT_TYPES } from './events.ts';
import {
  createBooleanField,
  createDateField,
  createEnumField,
  createEnumListField,
  createIdField,
  createNumberField,
  createTextField,
  createTimeZoneField,
} from './fields.ts';
import { latitudeField, longitudeField, type GeoBounds, type GeoPoint } from './geo.ts';
import { pageQuerySchema } from './paging.ts';
import { YOGA_STYLES, type YogaStyle } from './styles.ts';
import type { Teacher } from './teachers.ts';

export const RADIUS_OPTIONS_KM = [5, 10, 25, 50, 100] as const;
export const DEFAULT_RADIUS_KM = 25;
export const MAX_RADIUS_KM = 500;
export const MAX_SEARCH_TEXT_LENGTH = 100;
export const MAX_EVENT_COUNT = 200;
export const EVENT_SORTS = ['soonest', 'nearest'] as const;

export type EventSort = (typeof EVENT_SORTS)[number];

const BOUNDS_MESSAGE = 'Send north, south, east and west together';

const searchTextField = createTextField({ noun: 'a search', max: MAX_SEARCH_TEXT_LENGTH });

/** `radiusKm` applies only together with `lat` and `lng`. */
const circleSchema = yup.object({
  lat: latitudeField,
  lng: longitudeField.test(
    'pair',
    'Send lat and lng together',
    (lng, { parent }) => typeof lng === typeof parent.lat,
  ),
  radiusKm: createNumberField(0, MAX_RADIUS_KM).default(DEFAULT_RADIUS_KM),
});

/** The query of `GET /event-count`. Values of one filter combine with OR, filters with AND. */
export const eventFiltersSchema = circleSchema.shape({
  /** Matches the words of the title and of the teacher's name. */
  q: searchTextField,
  /** Inclusive dates: the venue's for an in-person event, those of `tz` for an online one. */
  from: createDateField(),
  to: createDateField().test(
    'order',
    'Choose a last day on or after the first',
    (to, { parent }) => !to || !parent.from || to >= parent.from,
  ),
  tz: createTimeZoneField().default('UTC'),
  styles: createEnumListField(YOGA_STYLES),
  type: createEnumListField(EVENT_TYPES),
  includeOnline: createBooleanField().default(true),
  teacherId: createIdField(),
  /** Lists every upcoming date of one weekly series. */
  seriesId: createIdField(),
  /** A `GeoBounds` that limits results to the in-person events inside it. */
  north: latitudeField.test('bounds', BOUNDS_MESSAGE, (north, { parent }) =>
    [parent.south, parent.east, parent.west].every(edge => typeof edge === typeof north),
  ),
  south: latitudeField.test(
    'order',
    'Send a south that is not above north',
    (south, { parent }) => south === undefined || !(south > parent.north),
  ),
  east: longitudeField,
  west: longitudeField,
  /** With `nearest`, `q` or bounds, a weekly series appears once, at its next matching date. */
  sort: createEnumField(EVENT_SORTS)
    .default('soonest')
    .test(
      'point',
      'Choose a place to sort by nearest',
      (sort, { parent }) => sort !== 'nearest' || parent.lat !== undefined,
    ),
});

export type EventFilters = yup.InferType<typeof eventFiltersSchema>;

/** The query of `GET /events`, which answers `PagedList<YogaEvent>`. */
export const eventSearchSchema = eventFiltersSchema.concat(pageQuerySchema);

export type EventSearchQuery = yup.InferType<typeof eventSearchSchema>;

/** How many items `GET /events` lists for the same filters. */
export interface EventCount {
  count: number;
  /** True when there are more than `count`, which is then `MAX_EVENT_COUNT`. */
  capped: boolean;
}

/**
 * The query of `GET /event-pins`, which answers a single page of `EventPin`. The bounds are the
 * map's viewport; a circle, when sent, applies as well.
 */
export const eventPinsQuerySchema = eventFiltersSchema.concat(
  yup.object({
    north: latitudeField.required(BOUNDS_MESSAGE),
    south: latitudeField.required(BOUNDS_MESSAGE),
    east: longitudeField.required(BOUNDS_MESSAGE),
    west: longitudeField.required(BOUNDS_MESSAGE),
  }),
);

export type EventPinsQuery = yup.InferType<typeof eventPinsQuerySchema>;

/** One venue or a cluster of venues. Every match in the viewport belongs to exactly one pin. */
export interface EventPin extends GeoPoint {
  /** A weekly series counts once at each of its venues. */
  count: number;
  /** The dominant first style of the pin's events. */
  style: YogaStyle;
  /**
   * `GET /events` with these bounds and the same filters lists exactly the pin's events. For a
   * single venue, `north` equals `south` and `east` equals `west`.
   */
  bounds: GeoBounds;
}

/**
 * The query of `GET /teachers`, which answers `PagedList<Teacher>`: nearest first around a point,
 * otherwise by name. With `q`, the radius does not limit the results.
 */
export const teacherSearchSchema = circleSchema
  .shape({ q: searchTextField, styles: createEnumListField(YOGA_STYLES) })
  .concat(pageQuerySchema);

export type TeacherSearchQuery = yup.InferType<typeof teacherSearchSchema>;

/** The query of `GET /teacher-suggestions`, which answers a single page of `TeacherSuggestion`. */
export const teacherSuggestionsQuerySchema = circleSchema.concat(pageQuerySchema.pick(['limit']));

export type TeacherSuggestionsQuery = yup.InferType<typeof teacherSuggestionsQuerySchema>;

/**
 * A teacher whom the viewer does not follow yet. Nearby teachers come first, then those with a
 * favourite style, then the most followed. With neither reason, the teacher is simply popular.
 */
export interface TeacherSuggestion {
  teacher: Teacher;
  /** Whether the teacher's primary location is inside the circle. */
  nearby: boolean;
  /** The viewer's favourite styles that the teacher teaches. */
  matchedStyles: YogaStyle[];
}
