import { afterEach, expect, test, vi } from 'vitest';
import { formatCancellationWindow } from '../../../src/utils/cancellationTerms';
import { buildEvent, NOW } from './builders.ts';

const DEADLINE = '2027-03-13T15:00:00Z';
const freeEvent = { ...buildEvent({ id: 'class' }), priceMinor: 0 };

afterEach(() => vi.unstubAllEnvs());

test('the deadline of a paid event promises a refund', () => {
  vi.stubEnv('TZ', 'UTC');

  expect(formatCancellationWindow({ ...freeEvent, priceMinor: 1200 }, DEADLINE, NOW)).toMatch(
    /on Saturday 13 March for a full refund\.$/,
  );
});

test('the deadline of an event abroad says that it is in the time of the phone', () => {
  vi.stubEnv('TZ', 'Asia/Tokyo');

  expect(formatCancellationWindow(freeEvent, DEADLINE, NOW)).toMatch(
    /on Sunday 14 March \(your time\)\.$/,
  );
});
