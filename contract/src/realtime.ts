import * as yup from 'yup';
import type { BookingStatus, RefundStatus } from './bookings.ts';
import type { YogaEvent } from './events.ts';
import { createIdField } from './fields.ts';
import type { Push } from './notifications.ts';

export const REALTIME_PATH = '/realtime';
export const HEARTBEAT_INTERVAL_MS = 25_000;
export const MAX_WATCHED_EVENTS = 100;
export const MAX_UNACKNOWLEDGED_PUSHES = 50;

export const SOCKET_CLOSE_CODES = {
  shutdown: 1001,
  unavailable: 1013,
  invalidFrame: 4400,
  unauthenticated: 4401,
  authenticationTimeout: 4408,
  rateLimited: 4429,
} as const;

export const watchFrameSchema = yup.object({
  eventIds: yup.array(createIdField().required()).max(MAX_WATCHED_EVENTS).required(),
});

export const acknowledgeFrameSchema = yup.object({
  pushIds: yup.array(createIdField().required()).max(MAX_UNACKNOWLEDGED_PUSHES).required(),
});

export type ClientFrame =
  /** Must be the first frame. */
  | { token: string }
  /** Replaces the set of events that the socket gets in addition to the user's own. */
  | { type: 'watch'; eventIds: string[] }
  | { type: 'acknowledge'; pushIds: string[] };

/** Has enough to update seat counts in place, and to tell whether anything else changed. */
export interface EventUpdatedFrame extends Pick<
  YogaEvent,
  'teacherId' | 'seriesId' | 'status' | 'publishedAt' | 'updatedAt' | 'placesLeft' | 'bookedCount'
> {
  type: 'event.updated';
  eventId: string;
  /** True when the recipient follows the event's teacher. */
  following: boolean;
  myBooking: { id: string; status: BookingStatus; refundStatus: RefundStatus | null } | null;
}

export interface MessageFrame {
  type: 'message.created' | 'message.deleted';
  messageId: string;
  authorId: string;
  eventId: string | null;
}

export type ServerFrame =
  | { type: 'ready' }
  | { type: 'heartbeat' }
  /** The server may have missed changes, so the client should refetch what it shows. */
  | { type: 'resync' }
  | { type: 'pushes'; pushes: Push[] }
  | EventUpdatedFrame
  | MessageFrame;
