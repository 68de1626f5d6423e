import { eventInputSchema } from '@unfurl/contract';
import { addMinutes } from 'date-fns/addMinutes';
import sql from 'sql-template-tag';
import { createSeatReserver } from '../../server/src/features/bookings/seatReserver.ts';
import { createEvent } from '../../server/src/features/events/createEvent.ts';
import { publishEvent } from '../../server/src/features/events/publishEvent.ts';
import { parseInput } from '../../server/src/http/parseInput.ts';
import { addCalendarDays, formatWallTime } from '../../server/src/utils/timeZones.ts';
import { createControls } from '../../test/stand-ins/payments/controls.ts';
import type { DevContext } from '../devContext.ts';
import type sampleEvents from './events.json';
import { SAMPLE_TIME_ZONE, VENUES } from './venues.ts';

/**
 * `dayOffset` counts from today. `repeatCount` adds weekly dates, and `studentDateIndexes` names
 * the dates that the sample student books.
 */
export type SampleEvent = (typeof sampleEvents)[number];

export interface Attendees {
  sampleStudentId: string;
  otherStudentIds: string[];
}

/** Creates the draft of an event or a series, and returns its id. */
export function createSampleDraft(
  context: DevContext,
  teacherId: string,
  sample: SampleEvent,
  today: string,
): Promise<string> {
  const date = addCalendarDays(today, sample.dayOffset);
  const startAt = `${date}T${sample.startTime}`;
  const input = parseInput(eventInputSchema, {
    ...sample,
    mode: 'in_person',
    ...VENUES[sample.venue as keyof typeof VENUES],
    startAt,
    endAt: formatWallTime(addMinutes(`${startAt}Z`, sample.durationMinutes), 'UTC'),
    timezone: SAMPLE_TIME_ZONE,
    currency: 'USD',
    repeatWeeklyUntil: sample.repeatCount && addCalendarDays(date, sample.repeatCount * 7),
  });
  return createEvent(context, teacherId, input);
}

async function bookSeats(
  context: DevContext,
  eventId: string,
  studentIds: string[],
): Promise<void> {
  const reserveSeat = createSeatReserver(context);
  // These controls settle on the context's own clock, before its holds expire.
  const { settleCheckout } = createControls(context);
  for (const studentId of studentIds) {
    const booking = await reserveSeat(eventId, { studentId, idempotencyKey: null });
    if (booking.paymentId) await settleCheckout(booking, 'paid');
  }
}

/** Publishes the draft, then books each of its dates. Dates further ahead have fewer bookings. */
export async function publishSampleEvent(
  context: DevContext,
  draft: { id: string; teacherId: string },
  sample: SampleEvent,
  { sampleStudentId, otherStudentIds }: Attendees,
): Promise<void> {
  await publishEvent(context, draft.teacherId, draft.id);
  const events = await context.db.query<{ id: string }>(sql`
    SELECT id FROM events
    WHERE id = ${draft.id} OR series_id = (SELECT series_id FROM events WHERE id = ${draft.id})
    ORDER BY start_at`);

  for (const [dateIndex, event] of events.entries()) {
    const isDistantRepeat = dateIndex > 0 && sample.dayOffset + dateIndex * 7 > 7;
    const studentIds = otherStudentIds.slice(0, isDistantRepeat ? 1 : sample.bookedCount);
    if (sample.studentDateIndexes?.includes(dateIndex)) studentIds.push(sampleStudentId);
    await bookSeats(context, event.id, studentIds);
  }
}
