import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { RequestError } from '../../src/services/requestError';
import { createSessionManager } from '../../src/services/sessionManager';

const ANA = { token: 'token-a', user: { id: 'user-a', displayName: 'Ana' } };
const BEN = { token: 'token-b', user: { id: 'user-b', displayName: 'Ben' } };
const FEED = { pages: [{ items: ['Sunrise flow'], nextCursor: null }], pageParams: [null] };
const DAY_MS = 86_400_000;

const failRequest = () => Promise.reject(new RequestError('network'));
const offlineApi = { get: failRequest, delete: failRequest };

let storedValues;
let storedToken;
let device;

beforeEach(() => {
  vi.useFakeTimers();
  storedValues = new Map();
  storedToken = null;
  device = {
    tokenStore: {
      getToken: async () => storedToken,
      setToken: async token => (storedToken = token),
      clearToken: async () => (storedToken = null),
    },
    storage: {
      getItem: async key => storedValues.get(key) ?? null,
      setItem: async (key, value) => storedValues.set(key, value),
      removeItem: async key => storedValues.delete(key),
      getAllKeys: async () => [...storedValues.keys()],
    },
    notifications: { clearNotifications: vi.fn().mockResolvedValue() },
    crashReporter: { setUserId: vi.fn(), reportError: vi.fn() },
  };
});

afterEach(() => vi.useRealTimers());

async function launchApp() {
  const manager = createSessionManager(device, offlineApi);
  await manager.restoreSession();
  return manager;
}

function flushCacheWrites() {
  return vi.advanceTimersByTimeAsync(3_000);
}

async function signInWithCachedFeed() {
  const manager = await launchApp();
  await manager.signIn(ANA);
  const { queryClient, storage } = manager.getState();
  queryClient.setQueryData(['feed'], FEED);
  await flushCacheWrites();
  return { manager, queryClient, storage };
}

async function readAfterColdStart(queryKey) {
  await flushCacheWrites();
  const manager = await launchApp();
  return manager.getState().queryClient.getQueryData(queryKey);
}

test('an offline cold start restores the user', async () => {
  await signInWithCachedFeed();

  expect((await launchApp()).getState()).toMatchObject({ status: 'signedIn', ...ANA });
});

test('the cached feed survives 60 days without a connection', async () => {
  await signInWithCachedFeed();
  vi.setSystemTime(Date.now() + 60 * DAY_MS);

  expect(await readAfterColdStart(['feed'])).toEqual(FEED);
});

test('the cached feed survives a failed refetch', async () => {
  const { queryClient } = await signInWithCachedFeed();
  await queryClient.prefetchQuery({ queryKey: ['feed'], queryFn: failRequest, staleTime: 0 });
  queryClient.setQueryData(['config'], { paymentsEnabled: true });

  expect(await readAfterColdStart(['feed'])).toEqual(FEED);
});

test('search results are not persisted', async () => {
  const { queryClient } = await signInWithCachedFeed();
  queryClient.setQueryData(['events'], FEED);
  queryClient.setQueryData(['config'], { paymentsEnabled: true });

  expect(await readAfterColdStart(['events'])).toBeUndefined();
});

test.each([
  { limit: 'five pages', pageBytes: 100, expectedPageCount: 5 },
  { limit: '1 MB', pageBytes: 300_000, expectedPageCount: 3 },
])('a long feed is cut to $limit', async ({ pageBytes, expectedPageCount }) => {
  const { queryClient } = await signInWithCachedFeed();
  const pages = Array(20).fill({ items: ['x'.repeat(pageBytes)], nextCursor: 'next' });
  queryClient.setQueryData(['feed'], { pages, pageParams: Array(20).fill('next') });

  expect((await readAfterColdStart(['feed'])).pages).toHaveLength(expectedPageCount);
});

test('a corrupt cache while offline keeps the token for a retry', async () => {
  // The persistence library logs the parse error.
  vi.spyOn(console, 'error').mockReturnValue();
  vi.spyOn(console, 'warn').mockReturnValue();
  await signInWithCachedFeed();
  storedValues.set('user/user-a/offlineCache', '{"truncated');

  expect((await launchApp()).getState().status).toBe('restoreFailed');
  expect(storedToken).toBe(ANA.token);
});

test('an offline sign-out removes the user’s data from the phone', async () => {
  const { manager, storage } = await signInWithCachedFeed();
  storage.setItem('recentPlaces', '["Berlin"]');
  await manager.signOut();

  expect(storedValues.size).toBe(0);
  expect(device.notifications.clearNotifications).toHaveBeenCalled();
  expect(device.crashReporter.setUserId).toHaveBeenLastCalledWith(null);
});

test('a response that arrives after sign-out is not stored', async () => {
  const { manager, queryClient } = await signInWithCachedFeed();
  await manager.signOut();
  queryClient.setQueryData(['feed'], FEED);
  await flushCacheWrites();

  expect(storedValues.size).toBe(0);
});

test('a late update of the previous user does not replace the next user', async () => {
  const { manager } = await signInWithCachedFeed();
  await manager.signOut();
  await manager.signIn(BEN);
  manager.setUser(ANA.user);

  expect(manager.getState().user).toEqual(BEN.user);
});

test('setUser wins over a request for the user that is still in flight', async () => {
  const { manager, queryClient } = await signInWithCachedFeed();
  const staleRequest = queryClient.prefetchQuery({
    queryKey: ['me'],
    queryFn: async () => ANA.user,
    staleTime: 0,
  });
  manager.setUser({ ...ANA.user, displayName: 'Ana López' });
  await staleRequest;

  expect(manager.getState().user.displayName).toBe('Ana López');
});
