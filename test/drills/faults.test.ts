import { setTimeout as sleep } from 'node:timers/promises';
import { describe, expect, test } from 'vitest';
import { auditBookings } from '../support/auditBookings.ts';
import { createHttpClient, getBody } from '../support/httpClient.ts';
import { setUpCluster } from './support/cluster.ts';
import { DRILL_SIZE, IS_FULL_SIZE, POLL_OPTIONS } from './support/drillSize.ts';
import { listBookingIds, runPaidRush } from './support/paidRush.ts';

const { faultDurationMs, seatCount, timeoutMs } = DRILL_SIZE;
const cluster = setUpCluster();

async function expectRecovery({ event, acknowledgedIds }, expectedStatus = 'confirmed') {
  expect(acknowledgedIds).toHaveLength(seatCount);
  await expect
    .poll(() => listBookingIds(cluster, event.id, expectedStatus), POLL_OPTIONS)
    .toEqual(acknowledgedIds);
  expect(await auditBookings(cluster.control.db)).toEqual([]);
  for (const url of cluster.urls)
    expect((await createHttpClient(url).get('/health')).status).toBe(200);
}

function expectReceipts({ buyers }) {
  const countMissingReceipts = () => {
    const recipients = new Set(cluster.inbox.map(mail => mail.recipient));
    return buyers.filter(buyer => !recipients.has(buyer.email)).length;
  };
  return expect.poll(countMissingReceipts, POLL_OPTIONS).toBe(0);
}

describe('two server processes lose nothing', { timeout: timeoutMs }, () => {
  test('when their database connections are cut during a paid rush', async () => {
    const rush = await runPaidRush(cluster, async () => {
      cluster.databaseProxy.setReachable(false);
      await sleep(faultDurationMs);
      cluster.databaseProxy.setReachable(true);
    });
    await expectRecovery(rush);
  });

  test('when the provider is slow and then fails during a paid rush', async () => {
    const rush = await runPaidRush(cluster, async () => {
      for (const faults of [{ latencyMs: faultDurationMs }, { isDown: true }, {}]) {
        await cluster.control.payments.setFaults({ ...faults, noticeCount: 0 });
        await sleep(faultDurationMs);
      }
    });
    await expectRecovery(rush);
  });

  test('when SMTP stops during a paid rush', async () => {
    const rush = await runPaidRush(cluster, cluster.stopSmtp);
    await cluster.restartSmtp();
    await expectRecovery(rush);
    await expectReceipts(rush);
  });

  test('when one is killed during a paid rush', async () => {
    const rush = await runPaidRush(cluster, () => cluster.killProcess(0));
    await cluster.restartProcess(0);
    await expectRecovery(rush);
  });

  test('when both are killed halfway through refunding a cancelled event', async () => {
    const rush = await runPaidRush(cluster, async () => {});
    const countRefunds = async () =>
      (await listBookingIds(cluster, rush.event.id, 'refunded')).length;
    await getBody(
      createHttpClient(cluster.urls[0], rush.teacher.token).post(`/events/${rush.event.id}/cancel`),
    );

    await expect.poll(countRefunds, POLL_OPTIONS).toBeGreaterThan(seatCount / 3);
    await Promise.all([0, 1].map(cluster.killProcess));
    expect(await countRefunds()).toBeLessThan(seatCount);
    await Promise.all([0, 1].map(cluster.restartProcess));

    if (!IS_FULL_SIZE) {
      // Runs the periodic sweep now, instead of waiting minutes for the processes to run it.
      cluster.control.clock.setTime(new Date(Date.now() + 300_000));
      await cluster.control.runPeriodicJobs();
    }
    await expectRecovery(rush, 'refunded');
  });
});
