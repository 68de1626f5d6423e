import {
  formatMoney,
  getSharePath,
  isCancellable,
  type Booking,
  type Currency,
  type EventSnapshot,
  type EventTimes,
  type YogaEvent,
} from '@unfurl/contract';
import type { Infrastructure } from '../../../context.ts';
import type { MailBlock } from '../../../mail/composeMail.ts';
import { formatWallTime } from '../../../utils/timeZones.ts';

const LOCALE = 'en-GB';

// A wall time is parsed as UTC and formatted in UTC, so no zone conversion takes place.
const DATE_FORMATTER = new Intl.DateTimeFormat(LOCALE, {
  weekday: 'short',
  day: 'numeric',
  month: 'short',
  timeZone: 'UTC',
});

/** Returns "Thu 4 Mar, 10:00" for `2027-03-04T10:00`. */
function formatWallDateTime(wallTime: string): string {
  return `${DATE_FORMATTER.format(new Date(`${wallTime}Z`))}, ${wallTime.slice(11)}`;
}

/** An online event names its zone, because the reader's is unknown. */
export function formatStart({ startLocal, mode, zoneLabel }: EventSnapshot): string {
  const start = formatWallDateTime(startLocal);
  return mode === 'online' ? `${start} (${zoneLabel})` : start;
}

/** Returns "Thu 4 Mar, 10:00–11:00 (Berlin time)". */
export function formatPeriod({ startLocal, endLocal, zoneLabel }: EventTimes): string {
  const isSameDate = startLocal.slice(0, 10) === endLocal.slice(0, 10);
  const end = isSameDate ? `–${endLocal.slice(11)}` : ` to ${formatWallDateTime(endLocal)}`;
  return `${formatWallDateTime(startLocal)}${end} (${zoneLabel})`;
}

export function formatVenue({ mode, venueName }: EventSnapshot, address: string | null): string {
  return mode === 'online' ? 'Online' : [venueName, address].filter(Boolean).join(', ');
}

export function formatAmountMinor(money: { amountMinor: number; currency: Currency }): string {
  return formatMoney(money.amountMinor, money.currency, LOCALE);
}

export function getTeacherName(event: YogaEvent): string {
  return event.teacher?.displayName || 'Your teacher';
}

export function createEventLink({ settings }: Infrastructure, eventId: string): MailBlock {
  return { label: 'Open in Unfurl', url: settings.publicUrl + getSharePath('events', eventId) };
}

export function listJoinLinks({ onlineUrl }: YogaEvent): MailBlock[] {
  return onlineUrl ? [{ label: 'Join online', url: onlineUrl }] : [];
}

/** Returns "1 March 2027". */
export function formatFullDate(instant: string, timeZone: string): string {
  return new Date(instant).toLocaleDateString(LOCALE, { dateStyle: 'long', timeZone });
}

export function describeCancellationDeadline(
  event: YogaEvent,
  booking: Booking,
  now: Date,
): string {
  if (!isCancellable(booking, now)) return 'This booking can no longer be cancelled.';
  const deadline = formatWallTime(new Date(booking.cancellableUntil), event.timezone);
  const action = booking.amountMinor > 0 ? 'cancel for a full refund' : 'cancel';
  return `You can ${action} until ${formatWallDateTime(deadline)} (${event.zoneLabel}).`;
}
