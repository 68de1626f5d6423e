import type { Duration } from 'date-fns';
import { milliseconds } from 'date-fns/milliseconds';

/** A Monday, before the clocks change in New York (14 March) and Berlin (28 March). */
export const TEST_START_TIME = '2027-03-01T09:00:00.000Z';

/** Returns a clock that stands still until a test moves it. */
export function createTestClock() {
  let epochMs = Date.parse(TEST_START_TIME);
  return {
    now: () => new Date(epochMs),
    setTime(time: string | Date) {
      epochMs = new Date(time).getTime();
    },
    advanceBy(duration: Duration) {
      epochMs += milliseconds(duration);
    },
    /** Returns the ISO instant that lies `duration` after the current time. */
    getTimeAfter: (duration: Duration) => new Date(epochMs + milliseconds(duration)).toISOString(),
  };
}
