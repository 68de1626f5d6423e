import type { Booking, Refund } from './bookings.ts';
import type { Currency } from './currencies.ts';
import type { YogaStyle } from './styles.ts';
import type { PersonSummary } from './users.ts';

export const EVENT_TYPE_LABELS = {
  class: 'Class',
  workshop: 'Workshop',
  retreat: 'Retreat',
  training: 'Training',
  other: 'Other',
} as const;

export type EventType = keyof typeof EVENT_TYPE_LABELS;

export const EVENT_TYPES = Object.keys(EVENT_TYPE_LABELS) as EventType[];
export const EVENT_MODES = ['in_person', 'online'] as const;

export type EventMode = (typeof EVENT_MODES)[number];
export type EventStatus = 'draft' | 'published' | 'cancelled' | 'completed';

export interface EventTimes {
  startAt: string;
  endAt: string;
  timezone: string;
  /** The wall time in `timezone`, such as `2027-03-16T20:30`. */
  startLocal: string;
  endLocal: string;
  /** Names `timezone` for people: after the venue's town ("Ubud time") or the zone ("Bali time"). */
  zoneLabel: string;
}

/** The public part of an event's time and location at one moment. */
export interface EventSnapshot extends EventTimes {
  mode: EventMode;
  venueName: string | null;
}

export interface YogaEvent extends EventSnapshot {
  id: string;
  /** Null, like `teacher`, after the teacher deleted their account. */
  teacherId: string | null;
  teacher: PersonSummary | null;
  seriesId: string | null;
  title: string;
  type: EventType;
  styles: [YogaStyle, ...YogaStyle[]];
  /** The venue's town. Always public. */
  locality: string | null;
  /**
   * When true, only the teacher and confirmed bookers get `address` and the exact `lat` and `lng`.
   * Others get null and a point rounded to about a kilometre.
   */
  addressPrivate: boolean;
  address: string | null;
  lat: number | null;
  lng: number | null;
  /** Null for everyone but the teacher and confirmed bookers. */
  onlineUrl: string | null;
  capacity: number;
  /** Confirmed bookings. Live holds are `capacity - bookedCount - placesLeft`. */
  bookedCount: number;
  placesLeft: number;
  priceMinor: number;
  currency: Currency;
  description: string;
  imageUrl: string | null;
  status: EventStatus;
  /** Null for everyone but the teacher and those whose booking the cancellation ended. */
  cancellationNote: string | null;
  publishedAt: string | null;
  updatedAt: string;
  /** The viewer's most recent booking of this event, in any status. */
  myBooking: Booking | null;
  /** Absent in lists: the open refunds of the viewer's bookings before `myBooking`. */
  earlierRefunds?: Refund[];
  /** Present in a search around a point; null there for an online event. */
  distanceKm?: number | null;
}
