import * as yup from 'yup';
import type { Booking } from './bookings.ts';
import type { Currency } from './currencies.ts';
import type { YogaEvent } from './events.ts';
import { createBooleanField, createEnumField, createTextField } from './fields.ts';
import type { GeoPoint } from './geo.ts';
import { pageQuerySchema } from './paging.ts';
import { placeQuerySchema, type Place } from './places.ts';
import type { PersonSummary } from './users.ts';

/** The response of `GET /studio`. */
export interface StudioSummary {
  nextEvent: YogaEvent | null;
  followerCount: number;
  messageCount: number;
  upcomingEventCount: number;
  upcomingBookingCount: number;
}

const STUDIO_EVENT_GROUPS = ['published', 'draft', 'past'] as const;

/**
 * `published` also holds cancelled events until their date. `draft` lists a series once, at its
 * first date, and publishing that draft publishes the whole series.
 */
export type StudioEventGroup = (typeof STUDIO_EVENT_GROUPS)[number];

/** The query of `GET /studio/events`. */
export const studioEventsQuerySchema = pageQuerySchema.shape({
  group: createEnumField(STUDIO_EVENT_GROUPS).default('published'),
});

export type StudioEventsQuery = yup.InferType<typeof studioEventsQuerySchema>;

/** An item of `GET /studio/followers`. */
export interface Follower extends PersonSummary {
  followedAt: string;
  isTeacher: boolean;
}

/** An item of `GET /studio/venues`: a venue that the teacher has used, most recent first. */
export interface Venue
  extends
    GeoPoint,
    Pick<YogaEvent, 'venueName' | 'address' | 'addressPrivate' | 'timezone' | 'currency'> {}

/** The query of `GET /studio/address-match`. */
export const addressMatchQuerySchema = placeQuerySchema.pick(['q']);

/** Where an event is placed when it is saved with this address and no `lat` and `lng`. */
export interface AddressMatch {
  place: Place | null;
}

/** The response of `GET /studio/venue-defaults`. */
export interface VenueDefaults {
  timezone: string;
  /** Null where the local currency is not supported. */
  currency: Currency | null;
}

/** An item of `GET /studio/time-zones`. */
export interface TimeZoneOption {
  timezone: string;
  zoneLabel: string;
  /** The offset from UTC at present. */
  offsetMinutes: number;
}

/** The response of `GET /events/:id/stats?scope=`: what an edit or a cancellation would affect. */
export interface EventStats {
  eventCount: number;
  lastStartLocal: string;
  /** Distinct people with a confirmed booking or a live hold. */
  attendeeCount: number;
  paidBookingCount: number;
  checkedInCount: number;
}

/** An item of `GET /events/:id/registrations`. `id` is the booking's. */
export interface Registration extends Pick<
  Booking,
  'id' | 'studentId' | 'status' | 'endReason' | 'amountMinor' | 'currency' | 'createdAt' | 'refund'
> {
  /** Null after the student deleted their account. */
  student: PersonSummary | null;
  checkedIn: boolean;
}

export const registrationsQuerySchema = pageQuerySchema.shape({
  q: createTextField({ noun: 'a name', max: 100 }).default(''),
});

export type RegistrationsQuery = yup.InferType<typeof registrationsQuerySchema>;

/** The body of `PUT /bookings/:id/check-in`. */
export const checkInSchema = yup.object({
  checkedIn: createBooleanField().required('Use true or false'),
});

export function formatRegistrationStatus({ status, amountMinor }: Registration): string {
  if (status === 'confirmed') return 'Confirmed';
  if (status === 'pending_payment') return 'Awaiting payment';
  return status === 'refunded' && amountMinor > 0 ? 'Refunded' : 'Cancelled';
}

export function formatRegistrationName({ student }: Registration): string {
  return student ? student.displayName || 'Student' : 'Former student';
}
