/** `npm run drills` selects the full size. `npm test` runs the quick one. */
export const IS_FULL_SIZE = import.meta.env.MODE === 'full';

export const DRILL_SIZE = IS_FULL_SIZE
  ? { studentCount: 1000, seatCount: 500, faultDurationMs: 5000, timeoutMs: 480_000 }
  : { studentCount: 30, seatCount: 20, faultDurationMs: 500, timeoutMs: 120_000 };

export const POLL_OPTIONS = { timeout: DRILL_SIZE.timeoutMs, interval: 50 };
