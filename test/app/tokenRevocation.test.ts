import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createAppServices } from '../../src/services/appServices';
import { startFakeServer } from '../stand-ins/fakeServer.ts';

const ANA = { token: 'token-a', user: { id: 'user-a' } };
const BEN = { token: 'token-b', user: { id: 'user-b' } };
const REVOCATION = {
  method: 'DELETE',
  url: '/auth/session',
  headers: { authorization: `Bearer ${ANA.token}` },
};

let server;
let storedToken;
let setConnected;

async function launchApp() {
  const device = {
    tokenStore: {
      getToken: async () => storedToken,
      setToken: async token => (storedToken = token),
      clearToken: async () => (storedToken = null),
    },
    storage: { setItem: async () => {}, removeItem: async () => {}, getAllKeys: async () => [] },
    connectivity: { addListener: listener => (setConnected = listener) },
    notifications: { clearNotifications: async () => {} },
    crashReporter: { setUserId: vi.fn() },
  };
  const services = createAppServices(device, { serverUrl: server.url });
  services.networkMonitor.start();
  await services.sessionManager.restoreSession();
  return services;
}

async function signOutOffline() {
  const services = await launchApp();
  await services.sessionManager.signIn(ANA);
  server.resetConnections();
  setConnected(false);
  await Promise.all([server.waitForRequest(), services.sessionManager.signOut()]);
  return services;
}

beforeEach(async () => {
  server = await startFakeServer();
  storedToken = null;
});

afterEach(() => {
  setConnected(false);
  return server.stop();
});

test('a token that was signed out offline is revoked when the connection returns', async () => {
  await signOutOffline();
  server.respondWith(200, {});
  setConnected(true);

  await expect.poll(() => storedToken).toBeNull();
  expect(server.requests.at(-1)).toMatchObject(REVOCATION);
});

test('a pending revocation is sent at the next launch', async () => {
  await signOutOffline();
  server.respondWith(200, {});
  await launchApp();

  await expect.poll(() => storedToken).toBeNull();
  expect(server.requests.at(-1)).toMatchObject(REVOCATION);
});

test('a token that the server no longer knows is removed', async () => {
  await signOutOffline();
  server.respondWithError('unauthenticated');
  await launchApp();

  await expect.poll(() => storedToken).toBeNull();
});

test('a launch does not restore a session whose revocation is pending', async () => {
  await signOutOffline();
  const { sessionManager } = await launchApp();

  expect(sessionManager.getState().status).toBe('signedOut');
  expect(sessionManager.getToken()).toBeNull();
});

test('a revocation that finishes after the next sign-in keeps the new session', async () => {
  const { api, sessionManager } = await signOutOffline();
  const sendDelete = vi.spyOn(api, 'delete');
  server.respondWithError('unauthenticated');
  await sessionManager.signIn(BEN);

  await expect.poll(() => sendDelete.mock.settledResults[0]?.type).toBe('rejected');
  expect(storedToken).toBe(BEN.token);
  expect(sessionManager.getToken()).toBe(BEN.token);
});
