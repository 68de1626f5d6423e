import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { auditBookings } from '../../support/auditBookings.ts';
import { createUser } from '../../support/factories.ts';
import { createHttpClient } from '../../support/httpClient.ts';
import { createPaidScenario } from '../../support/payments.ts';
import { startServerProcess } from '../../support/serverProcess.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';

const STUDENT_COUNT = 50;

const server = setUpTestServer();
let serverProcesses = [];
let clients;

// The child processes run on the system clock.
const useSystemTime = () => server.clock.setTime(new Date());

beforeAll(async () => {
  useSystemTime();
  serverProcesses = await Promise.all([1, 2].map(() => startServerProcess(server.environment)));
  const students = await Promise.all(
    Array.from({ length: STUDENT_COUNT }, () => createUser(server)),
  );
  clients = students.map(({ token }, index) =>
    createHttpClient(serverProcesses[index % 2].url, token),
  );
});
beforeEach(useSystemTime);
afterAll(() => Promise.all(serverProcesses.map(serverProcess => serverProcess.stop())));

test.each([
  { capacity: 1, priceMinor: 0 },
  { capacity: 1, priceMinor: 2400 },
  // The control: with more seats than one process has students, both processes must sell some.
  { capacity: 30, priceMinor: 0 },
])('50 students on two processes get exactly the seats of %o', async eventFields => {
  const { event } = await createPaidScenario(server, eventFields);
  const responses = await Promise.all(
    clients.map(client => client.post(`/events/${event.id}/bookings`)),
  );

  const refusals = responses.filter(response => response.status !== 201);
  expect(refusals.map(({ status, body }) => [status, body.error.code])).toEqual(
    Array(STUDENT_COUNT - event.capacity).fill([409, 'event_full']),
  );
  expect(await auditBookings(server.db)).toEqual([]);
});
