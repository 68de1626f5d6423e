import { setTimeout as sleep } from 'node:timers/promises';
import pMap from 'p-map';
import sql from 'sql-template-tag';
import { expect } from 'vitest';
import { createUser, type TestUser } from '../../support/factories.ts';
import { createHttpClient } from '../../support/httpClient.ts';
import { createPaidScenario } from '../../support/payments.ts';
import type { Cluster } from './cluster.ts';
import { DRILL_SIZE, POLL_OPTIONS } from './drillSize.ts';

const RETRY_DELAY_MS = 300;

/** Retries on the other process after a network error or a 503, until `isDone` accepts a response. */
async function sendUntil(
  urls: string[],
  student: TestUser,
  method: string,
  path: string,
  isDone = _body => true,
) {
  const deadline = Date.now() + DRILL_SIZE.timeoutMs;
  for (let attempt = 0; Date.now() < deadline; attempt++) {
    const client = createHttpClient(urls[attempt % urls.length], student.token);
    const response = await client
      .send(method, path, undefined, { 'idempotency-key': 'rush' })
      .catch(() => null);
    if (response?.status === 500) throw new Error(`${method} ${path} returned status 500`);
    if (response && response.status !== 503 && isDone(response.body)) return response.body;
    await sleep(RETRY_DELAY_MS);
  }
  throw new Error(`${method} ${path} did not succeed within ${DRILL_SIZE.timeoutMs} ms`);
}

/** Reserves, pays and polls like the app. Returns the confirmed booking's id, or null when full. */
async function buySeat({ control }: Cluster, urls: string[], student: TestUser, eventId: string) {
  const hold = await sendUntil(urls, student, 'POST', `/events/${eventId}/bookings`);
  if (hold.error?.code === 'event_full') return null;
  await control.payments.settleCheckout(hold, 'paid');
  await sendUntil(
    urls,
    student,
    'GET',
    `/bookings/${hold.id}`,
    body => body.status === 'confirmed',
  );
  return hold.id;
}

export async function listBookingIds({ control }: Cluster, eventId: string, status: string) {
  const rows = await control.db.query<{ id: string }>(sql`
    SELECT id FROM bookings WHERE event_id = ${eventId} AND status = ${status} ORDER BY id`);
  return rows.map(row => row.id);
}

/** Runs a paid rush over both processes, and calls `injectFault` once the first seat is sold. */
export async function runPaidRush(cluster: Cluster, injectFault: () => Promise<unknown>) {
  const { control, urls } = cluster;
  await control.payments.setFaults({});
  const { teacher, event } = await createPaidScenario(control, { capacity: DRILL_SIZE.seatCount });
  const students = await pMap(
    Array.from({ length: DRILL_SIZE.studentCount }),
    () => createUser(control),
    { concurrency: 5 },
  );
  // Without notices, only the two processes can settle a payment.
  await control.payments.setFaults({ noticeCount: 0 });

  async function injectFaultAfterFirstSale() {
    await expect
      .poll(() => listBookingIds(cluster, event.id, 'confirmed'), POLL_OPTIONS)
      .not.toEqual([]);
    await injectFault();
  }

  const [bookingIds] = await Promise.all([
    pMap(
      students,
      (student, index) => buySeat(cluster, index % 2 ? urls : urls.toReversed(), student, event.id),
      {
        concurrency: DRILL_SIZE.seatCount / 4,
      },
    ),
    injectFaultAfterFirstSale(),
  ]);

  return {
    teacher,
    event,
    acknowledgedIds: bookingIds.filter(Boolean).sort(),
    buyers: students.filter((_, index) => bookingIds[index]),
  };
}
