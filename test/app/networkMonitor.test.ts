import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createNetworkMonitor } from '../../src/services/networkMonitor';

let monitor;
let fetchHealth;
let setConnected;

beforeEach(() => {
  vi.useFakeTimers();
  fetchHealth = vi.fn().mockResolvedValue({});
  const connectivity = {
    addListener(listener) {
      setConnected = listener;
      listener(true);
      return () => {};
    },
  };
  monitor = createNetworkMonitor(connectivity, fetchHealth);
  monitor.start();
});

afterEach(() => vi.useRealTimers());

async function makeServerUnreachable() {
  fetchHealth.mockRejectedValue(new Error('unreachable'));
  monitor.reportNoResponse();
  await vi.advanceTimersByTimeAsync(0);
}

test('airplane mode is offline at once', () => {
  setConnected(false);

  expect(monitor.getState()).toBe('offline');
});

test('no probe is sent in airplane mode', async () => {
  setConnected(false);
  monitor.reportNoResponse();
  await vi.advanceTimersByTimeAsync(60_000);

  expect(fetchHealth).not.toHaveBeenCalled();
});

test('leaving airplane mode is online once the server responds', async () => {
  setConnected(false);
  setConnected(true);
  await vi.advanceTimersByTimeAsync(0);

  expect(monitor.getState()).toBe('online');
});

test('one unanswered request to a healthy server is not offline', async () => {
  monitor.reportNoResponse();
  await vi.advanceTimersByTimeAsync(0);

  expect(monitor.getState()).toBe('online');
});

test('a server that fails its probe is offline', async () => {
  await makeServerUnreachable();

  expect(monitor.getState()).toBe('offline');
});

test('a server that returns after an hour is detected within 8 seconds', async () => {
  await makeServerUnreachable();
  await vi.advanceTimersByTimeAsync(3_600_000);
  fetchHealth.mockResolvedValue({});
  await vi.advanceTimersByTimeAsync(8_000);

  expect(monitor.getState()).toBe('online');
});
