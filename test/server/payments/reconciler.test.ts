import sql from 'sql-template-tag';
import { expect, test, vi } from 'vitest';
import { createPaymentReconciler } from '../../../server/src/features/payments/paymentReconciler.ts';
import {
  checkExpiringHoldJob,
  sweepPayments,
} from '../../../server/src/features/payments/sweepPayments.ts';
import { createUser } from '../../support/factories.ts';
import { getBody } from '../../support/httpClient.ts';
import { createPaidScenario, payForBooking, reservePaidSeat } from '../../support/payments.ts';
import { setUpPaymentServer } from './setUpPaymentServer.ts';

const { server, createHold } = setUpPaymentServer();

/** Returns a hold with a minute left, after its last sweep and before the jobs that this adds. */
async function createExpiringHold() {
  const hold = await createHold();
  server.clock.advanceBy({ minutes: 14 });
  await sweepPayments(server.context, createPaymentReconciler(server.context));
  return hold;
}

test('the last sweep of a hold schedules a check five seconds before it expires', async () => {
  await createExpiringHold();
  const job = await server.db.queryOne(sql`
    SELECT format_instant(run_at) AS "runAt" FROM graphile_worker.jobs
    WHERE task_identifier = ${checkExpiringHoldJob.name}`);
  expect(job).toEqual({ runAt: server.clock.getTimeAfter({ seconds: 55 }) });
});

test('a payment in the last minute of a hold is confirmed without its notice', async () => {
  const { booking, pollBooking } = await createExpiringHold();
  await server.payments.setFaults({ noticeCount: 0 });
  await payForBooking(booking);
  await server.runJobs();
  server.clock.advanceBy({ minutes: 1 });
  expect((await pollBooking()).status).toBe('confirmed');
});

test('a mass refund that exceeds the timeout of one run finishes without a sweep', async () => {
  const { teacher, event } = await createPaidScenario(server);
  for (let index = 0; index < 6; index++) await reservePaidSeat(await createUser(server), event);
  const runTimeout = new AbortController();
  vi.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(runTimeout.signal);
  const { createRefund } = server.payments.provider;
  vi.spyOn(server.payments.provider, 'createRefund').mockImplementation(request => {
    runTimeout.abort();
    return createRefund(request);
  });

  await getBody(teacher.post(`/events/${event.id}/cancel`));
  await server.runJobs();

  const { items } = await getBody(teacher.get(`/events/${event.id}/registrations`));
  expect(items.map(item => item.status)).toEqual(Array(6).fill('refunded'));
});
