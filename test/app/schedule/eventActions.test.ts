import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getEventActionState } from '../../../src/utils/eventActions';
import { buildEvent, getInstantAfter, NOW } from './builders.ts';

const bookingArbitrary = fc.record({
  status: fc.constantFrom('pending_payment', 'confirmed', 'cancelled', 'refunded', 'failed'),
  holdExpiresAt: fc.constantFrom(-0.25, 0, 0.25).map(getInstantAfter),
});
const fieldsArbitrary = fc.record({
  startHours: fc.integer({ min: -30, max: 50 }),
  durationHours: fc.integer({ min: 1, max: 30 }),
  status: fc.constantFrom('published', 'cancelled'),
  placesLeft: fc.nat(2),
  booking: fc.option(bookingArbitrary),
});

function getStudentState(fields) {
  return getEventActionState(buildEvent(fields), 'student', NOW);
}

function assertForAllEvents(predicate) {
  fc.assert(fc.property(fieldsArbitrary, predicate), { numRuns: 500 });
}

test('the owner always gets Manage', () => {
  assertForAllEvents(
    fields => getEventActionState(buildEvent(fields), 'teacher', NOW) === 'manage',
  );
});

test('a student sees Cancelled exactly when the event is cancelled', () => {
  assertForAllEvents(
    fields => (getStudentState(fields) === 'cancelled') === (fields.status === 'cancelled'),
  );
});

test('Reserve is offered exactly for a future event with a seat and no active booking', () => {
  assertForAllEvents(fields => {
    const { status, startHours, placesLeft, booking } = fields;
    const isHeld = booking?.status === 'pending_payment' && new Date(booking.holdExpiresAt) > NOW;
    const isActive = isHeld || booking?.status === 'confirmed';
    const expected = status === 'published' && startHours > 0 && placesLeft > 0 && !isActive;
    return (getStudentState(fields) === 'reserve') === expected;
  });
});

test('cancelling is offered exactly for a confirmed booking more than 24 hours ahead', () => {
  assertForAllEvents(fields => {
    const { status, startHours, booking } = fields;
    const expected = status === 'published' && booking?.status === 'confirmed' && startHours > 24;
    return (getStudentState(fields) === 'cancellable') === expected;
  });
});

test.each([
  ['a booking exactly 24 hours ahead', 'booked', { startHours: 24 }],
  ['a booked event in progress', 'booked', { startHours: 0 }],
  ['a booked event at its end', 'ended', { startHours: -1 }],
  ['an unbooked event at its start', 'started', { startHours: 0, booking: null }],
  ['an unbooked event with no seat', 'full', { placesLeft: 0, booking: null }],
  ['a hold on the last seat', 'held', { placesLeft: 0, booking: { status: 'pending_payment' } }],
  [
    'an ended event whose old start is ahead',
    'cancellable',
    { startHours: -5, booking: { cancellableUntil: getInstantAfter(3) } },
  ],
])('%s is %s', (_description, expected, fields) => {
  expect(getStudentState(fields)).toBe(expected);
});
