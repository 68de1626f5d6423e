import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createServerClock } from '../../src/services/serverClock';

const HOUR_MS = 3_600_000;

let device;

beforeEach(() => {
  vi.useFakeTimers();
  const values = new Map();
  device = {
    storage: {
      getItem: async key => values.get(key) ?? null,
      setItem: async (key, value) => values.set(key, value),
    },
  };
  createServerClock(device).setServerTime(Date.now() + HOUR_MS);
});

afterEach(() => vi.useRealTimers());

async function readOffsetAfterColdStart() {
  const clock = createServerClock(device);
  await clock.restoreOffset();
  return clock.getNow() - Date.now();
}

test('an offline cold start uses the offset of the previous launch', async () => {
  expect(await readOffsetAfterColdStart()).toBe(HOUR_MS);
});

test('a response wins over a stored offset that is still being read', async () => {
  const clock = createServerClock(device);
  const restoration = clock.restoreOffset();
  clock.setServerTime(Date.now());
  await restoration;
  expect(clock.getNow().getTime()).toBe(Date.now());
});

test('a response from after the phone’s clock was corrected resets the stored offset', async () => {
  createServerClock(device).setServerTime(Date.now());
  expect(await readOffsetAfterColdStart()).toBe(0);
});

test('a stored offset that is not a number is ignored', async () => {
  device.storage.getItem = async () => 'corrupt';
  expect(await readOffsetAfterColdStart()).toBe(0);
});
