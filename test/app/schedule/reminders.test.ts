import { afterEach, expect, test, vi } from 'vitest';
import { buildReminders } from '../../../src/utils/reminders';
import { buildEvent, NOW } from './builders.ts';

afterEach(() => vi.unstubAllEnvs());

test('a reminder names the day as seen from the time that it fires', () => {
  vi.stubEnv('TZ', 'UTC');

  const [reminder] = buildReminders([buildEvent({ startHours: 72 })], 24 * 60, NOW);

  expect(reminder.triggerAt).toEqual(new Date('2027-03-03T09:00Z'));
  expect(reminder.body).toMatch(/^Tomorrow, .* · Fern Studio$/);
});

test('a teacher is reminded of their own event', () => {
  expect(buildReminders([buildEvent({ booking: null })], 60, NOW)).toHaveLength(1);
});

test.each([
  ['an unpaid hold', { booking: { status: 'pending_payment' } }],
  ['a cancelled event', { status: 'cancelled' }],
  ['an event that starts within the lead time', { startHours: 0.5 }],
])('%s gets no reminder', (_description, fields) => {
  expect(buildReminders([buildEvent(fields)], 60, NOW)).toEqual([]);
});
