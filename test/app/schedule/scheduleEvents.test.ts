import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  filterUpcomingEvents,
  findOverlaps,
  getAttendance,
} from '../../../src/utils/scheduleEvents';
import { buildEvent, getInstantAfter, NOW } from './builders.ts';

const OWN_CANCELLATION = { status: 'cancelled', endReason: 'student_cancelled' };
const TEACHER_CANCELLATION = {
  status: 'cancelled',
  booking: { status: 'refunded', endReason: 'event_cancelled' },
};

test.each([
  ['an event without a booking', 'teaching', { booking: null }],
  ['a live hold', 'held', { booking: { status: 'pending_payment' } }],
  [
    'an expired hold',
    null,
    { booking: { status: 'pending_payment', holdExpiresAt: getInstantAfter(0) } },
  ],
  ['an event that the teacher cancelled', 'cancelled', TEACHER_CANCELLATION],
  ['a booking that the student cancelled', null, { booking: OWN_CANCELLATION }],
  [
    'a cancelled booking whose refund failed',
    'cancelled',
    { booking: { ...OWN_CANCELLATION, refund: { status: 'failed' } } },
  ],
])('the attendance of %s is %s', (_description, expected, fields) => {
  expect(getAttendance(buildEvent(fields), NOW)).toBe(expected);
});

test('a cached event is upcoming until it ends', () => {
  const ended = buildEvent({ startHours: -1 });
  const inProgress = buildEvent({ startHours: -0.5 });

  expect(filterUpcomingEvents([ended, inProgress], NOW)).toEqual([inProgress]);
});

test('a cancelled event overlaps nothing', () => {
  const events = [buildEvent({ id: 'cancelled', ...TEACHER_CANCELLATION }), buildEvent()];

  expect(findOverlaps(events, NOW).size).toBe(0);
});

test('overlaps agree with a comparison of every pair', () => {
  const timesArbitrary = fc.record({
    startHours: fc.nat(40),
    durationHours: fc.integer({ min: 1, max: 9 }),
  });
  fc.assert(
    fc.property(fc.array(timesArbitrary), times => {
      const events = times
        .toSorted((first, second) => first.startHours - second.startHours)
        .map((fields, index) => buildEvent({ ...fields, id: String(index) }));
      const overlaps = findOverlaps(events, NOW);

      for (const event of events) {
        const expected = events.filter(
          other => other !== event && other.startAt < event.endAt && event.startAt < other.endAt,
        );
        if (expected.length === 0) expect(overlaps.has(event.id)).toBe(false);
        else expect(expected).toContain(overlaps.get(event.id));
      }
    }),
  );
});
