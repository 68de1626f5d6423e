import { afterAll, beforeAll, beforeEach } from 'vitest';
import { TEST_START_TIME } from './testClock.ts';
import { startTestServer, type TestServer, type TestServerOptions } from './testServer.ts';

/** Shares one server among a file's tests and resets its clock before each of them. */
export function setUpTestServer(options?: TestServerOptions) {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startTestServer(options));
  });
  beforeEach(() => server.clock.setTime(TEST_START_TIME));
  afterAll(() => server.stop());
  return server;
}
