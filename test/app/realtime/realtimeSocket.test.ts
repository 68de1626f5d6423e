import { HEARTBEAT_INTERVAL_MS, SOCKET_CLOSE_CODES } from '@unfurl/contract';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { openRealtimeSocket } from '../../../src/services/realtimeSocket';

let webSockets;
let realtimeSocket;
let onUnauthenticated;

class FakeWebSocket {
  send = vi.fn();
  close = vi.fn();

  constructor(url) {
    this.url = url;
    webSockets.push(this);
  }
}

function receiveFrame(type) {
  webSockets.at(-1).onmessage({ data: JSON.stringify({ type }) });
}

function closeFromServer(code = 1006) {
  webSockets.at(-1).onclose({ code });
}

function measureReconnectDelay() {
  const startMs = Date.now();
  closeFromServer();
  vi.advanceTimersToNextTimer();
  return Date.now() - startMs;
}

beforeEach(() => {
  vi.useFakeTimers();
  vi.stubGlobal('WebSocket', FakeWebSocket);
  webSockets = [];
  onUnauthenticated = vi.fn();
  realtimeSocket = openRealtimeSocket({
    serverUrl: 'https://unfurl.example',
    token: 'secret',
    onFrame: vi.fn(),
    onDisconnect: vi.fn(),
    onUnauthenticated,
  });
});

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllGlobals();
  vi.restoreAllMocks();
});

test('the token is the first frame and never part of the URL', () => {
  realtimeSocket.sendFrame({ type: 'watch', eventIds: [] });
  webSockets[0].onopen();

  expect(webSockets[0].url).toBe('wss://unfurl.example/realtime');
  expect(webSockets[0].send.mock.calls).toEqual([['{"token":"secret"}']]);
});

test.each([
  [0, [500, 1000, 2000, 4000, 8000, 15_000, 15_000]],
  [1, [1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]],
])('the reconnect delay doubles up to a limit when the jitter is %d', (random, expectedDelays) => {
  vi.spyOn(Math, 'random').mockReturnValue(random);

  expect(expectedDelays.map(measureReconnectDelay)).toEqual(expectedDelays);
});

test('a connection that lasts until a heartbeat resets the delay', () => {
  Array.from({ length: 5 }, measureReconnectDelay);
  receiveFrame('heartbeat');

  expect(measureReconnectDelay()).toBeLessThanOrEqual(1000);
});

test('a socket is replaced only after it misses a heartbeat', () => {
  receiveFrame('ready');
  vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
  expect(webSockets).toHaveLength(1);

  vi.advanceTimersByTime(11_000);
  expect(webSockets).toHaveLength(2);
});

test('skipBackoff opens one socket at once', () => {
  closeFromServer();
  realtimeSocket.skipBackoff();
  realtimeSocket.skipBackoff();

  expect(webSockets).toHaveLength(2);
});

test('a refused token ends the session and is not retried', () => {
  closeFromServer(SOCKET_CLOSE_CODES.unauthenticated);
  vi.runAllTimers();

  expect(onUnauthenticated).toHaveBeenCalledOnce();
  expect(webSockets).toHaveLength(1);
});

test('close cancels a scheduled reconnection', () => {
  closeFromServer();
  realtimeSocket.close();
  vi.runAllTimers();

  expect(webSockets).toHaveLength(1);
});
