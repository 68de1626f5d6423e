import * as yup from 'yup';
import type { Booking } from './bookings.ts';
import type { YogaEvent } from './events.ts';
import { createEnumField, createTimeZoneField } from './fields.ts';
import { pageQuerySchema } from './paging.ts';

const SCHEDULE_PERIODS = ['upcoming', 'past'] as const;

export type SchedulePeriod = (typeof SCHEDULE_PERIODS)[number];

export interface ScheduleItem {
  event: YogaEvent;
  /** Null for an event that the viewer teaches. */
  booking: Booking | null;
}

/** The query of `GET /schedule`. An event is upcoming until it ends. */
export const scheduleQuerySchema = pageQuerySchema.shape({
  when: createEnumField(SCHEDULE_PERIODS).default('upcoming'),
});

export type ScheduleQuery = yup.InferType<typeof scheduleQuerySchema>;

/** The query of `GET /schedule/summary`. `tz` is the phone's zone. */
export const scheduleSummaryQuerySchema = yup.object({ tz: createTimeZoneField().default('UTC') });

export interface ScheduleSummary {
  /** Every `YYYY-MM-DD` that an upcoming booking or taught event covers, in ascending order. */
  bookedDates: string[];
  /** Confirmed bookings that started this month and have ended. */
  attendedThisMonth: { eventCount: number; minutes: number };
}

/** `GET`, `PUT` (creates or replaces) and `DELETE /me/calendar`. Null while there is none. */
export interface CalendarSubscription {
  url: string | null;
}
