import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createHttpClient } from '../../src/services/httpClient';
import { startFakeServer } from '../stand-ins/fakeServer.ts';

let server;
let api;
let token;
let callbacks;

beforeEach(async () => {
  server = await startFakeServer();
  token = 'session-token';
  callbacks = { onUnauthenticated: vi.fn(), onServerResponse: vi.fn(), onNoResponse: vi.fn() };
  api = createHttpClient({ serverUrl: server.url, getToken: () => token, ...callbacks });
});

afterEach(async () => {
  vi.useRealTimers();
  await server.stop();
});

/** Starts a request under fake timers, and resolves once the server holds it open. */
async function startUnansweredRequest(sendRequest) {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  server.withholdResponses();
  const outcome = sendRequest().catch(error => error);
  const { response } = await server.waitForRequest();
  return { outcome, response };
}

test('a request resolves to the response body', async () => {
  server.respondWith(200, { items: [], nextCursor: null });

  expect(await api.get('/feed')).toEqual({ items: [], nextCursor: null });
});

test('the token is sent as a bearer header', async () => {
  await api.get('/feed');

  expect(server.requests[0].headers.authorization).toBe('Bearer session-token');
});

test('a signed-out request has no authorization header', async () => {
  token = null;
  await api.get('/config');

  expect(server.requests[0].headers).not.toHaveProperty('authorization');
});

test('a query repeats the key of an array and omits absent values', async () => {
  await api.get('/events', {
    query: { styles: ['yin', 'hatha'], q: 'a&b', lat: null, to: undefined },
  });

  expect(server.requests[0].url).toBe('/events?styles=yin&styles=hatha&q=a%26b');
});

test('an idempotency key is sent as a header', async () => {
  await api.post('/messages', { text: 'Hello' }, { idempotencyKey: 'key-1' });

  expect(server.requests[0].headers['idempotency-key']).toBe('key-1');
});

test('the server time of a response is reported', async () => {
  server.respondWith(200, {}, 1_800_000_000_000);
  await api.get('/feed');

  expect(callbacks.onServerResponse).toHaveBeenCalledWith(1_800_000_000_000);
});

test('a 401 ends the session', async () => {
  server.respondWithError('unauthenticated');

  await expect(api.get('/feed')).rejects.toMatchObject({ status: 401 });
  expect(callbacks.onUnauthenticated).toHaveBeenCalledOnce();
});

test('a late 401 for a previous token keeps the current session', async () => {
  const { outcome, response } = await startUnansweredRequest(() => api.get('/feed'));
  token = 'next-token';
  response.writeHead(401).end();

  expect(await outcome).toMatchObject({ status: 401 });
  expect(callbacks.onUnauthenticated).not.toHaveBeenCalled();
});

test('a 409 carries its code and message', async () => {
  server.respondWithError('event_full', { message: 'This event is full.' });

  await expect(api.post('/events/1/bookings')).rejects.toMatchObject({
    kind: 'http',
    status: 409,
    code: 'event_full',
    message: 'This event is full.',
  });
});

test('a 422 carries its field errors', async () => {
  const fields = { title: 'Enter a title' };
  server.respondWithError('invalid_input', { fields });

  await expect(api.post('/events', {})).rejects.toMatchObject({ details: { fields } });
});

test('a reset connection is a network error that keeps the session', async () => {
  server.resetConnections();

  await expect(api.get('/feed')).rejects.toMatchObject({ kind: 'network', status: null });
  expect(callbacks.onUnauthenticated).not.toHaveBeenCalled();
});

test.each([502, 504])('a %i from a proxy counts as no response', async status => {
  server.respondAsProxy(status);

  await expect(api.get('/feed')).rejects.toMatchObject({ kind: 'network' });
  expect(callbacks.onNoResponse).toHaveBeenCalledOnce();
});

test('an error page that is not JSON gets a readable message', async () => {
  server.respondAsProxy(500);

  await expect(api.get('/feed')).rejects.toThrow('Something went wrong. Please try again.');
});

test('a request times out after 15 seconds', async () => {
  const { outcome } = await startUnansweredRequest(() => api.get('/feed'));
  vi.advanceTimersByTime(15_000);

  expect(await outcome).toMatchObject({ kind: 'timeout' });
});

test('a response just before the timeout succeeds', async () => {
  const { outcome, response } = await startUnansweredRequest(() => api.get('/feed'));
  vi.advanceTimersByTime(14_999);
  response.end('{"items":[]}');

  expect(await outcome).toEqual({ items: [] });
});

test('an upload may take longer than 15 seconds', async () => {
  const form = new FormData();
  form.append('photo', new Blob(['image']));
  const { outcome, response } = await startUnansweredRequest(() => api.post('/photos', form));
  vi.advanceTimersByTime(60_000);
  response.end('{"url":"photo"}');

  expect(await outcome).toEqual({ url: 'photo' });
});

test('a request that its caller aborts is not reported as unanswered', async () => {
  const controller = new AbortController();
  const { outcome } = await startUnansweredRequest(() =>
    api.get('/events', { signal: controller.signal }),
  );
  controller.abort();

  expect(await outcome).toBeInstanceOf(Error);
  expect(callbacks.onNoResponse).not.toHaveBeenCalled();
});
