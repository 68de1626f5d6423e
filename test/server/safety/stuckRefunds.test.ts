import sql from 'sql-template-tag';
import { beforeEach, expect, test } from 'vitest';
import { StartupError } from '../../../server/src/settings.ts';
import { getBody } from '../../support/httpClient.ts';
import {
  createPaidScenario,
  createProviderRefund,
  fetchBooking,
  reservePaidSeat,
} from '../../support/payments.ts';
import { runModeration } from '../../support/safety.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';

const SUPPORT_EMAIL = 'support@example.com';
const server = setUpTestServer({ environment: { SUPPORT_EMAIL } });

beforeEach(() => server.db.query(sql`DELETE FROM refunds`));

async function createSuspendedTeacherRefund(refundStatus = 'failed') {
  const { teacher, student, event } = await createPaidScenario(server);
  const booking = await reservePaidSeat(student, event);
  await server.payments.setFaults({ refundStatus });
  await runModeration(server, 'suspend', teacher.email);
  await server.runJobs();
  await server.payments.setFaults({});
  return { teacher, student, booking, refund: (await fetchBooking(student, booking)).refund };
}

/** Runs the periodic jobs and returns the subjects of the mails that they sent to support. */
async function listReminderSubjects() {
  const previousCount = server.getMailsTo({ email: SUPPORT_EMAIL }).length;
  await server.runPeriodicJobs();
  const mails = server.getMailsTo({ email: SUPPORT_EMAIL }).slice(previousCount);
  return mails.map(mail => mail.subject);
}

test('the operator sees a failed refund with its amount, student and teacher', async () => {
  const { teacher, student, refund } = await createSuspendedTeacherRefund();

  const output = await runModeration(server, 'refunds');

  expect(output).toContain(`Refund ${refund.id}, failed`);
  expect(output).toContain('24 EUR');
  expect(output).toContain(student.email);
  expect(output).toContain(`${teacher.email} (suspended)`);
});

test('a refund that succeeded is not listed', async () => {
  await createSuspendedTeacherRefund('succeeded');

  expect(await runModeration(server, 'refunds')).toBe('No delayed or failed refunds.');
});

test('the operator’s repeated retry refunds the student once', async () => {
  const { student, booking, refund } = await createSuspendedTeacherRefund();

  await runModeration(server, 'retry-refund', refund.id);
  await runModeration(server, 'retry-refund', refund.id);
  await server.runJobs();

  expect((await fetchBooking(student, booking)).status).toBe('refunded');
  const { refunds } = await server.payments.getLedgerEntry(booking);
  expect(refunds.map(({ status }) => status).sort()).toEqual(['failed', 'succeeded']);
});

test('the operator can record a refund as repaid', async () => {
  const { student, booking, refund } = await createSuspendedTeacherRefund();

  await runModeration(server, 'mark-repaid', refund.id);

  expect(await fetchBooking(student, booking)).toMatchObject({
    status: 'refunded',
    refund: { status: 'repaid' },
  });
});

test.each(['retry-refund', 'mark-repaid'])('%s refuses a refund that succeeded', async command => {
  const { refund } = await createSuspendedTeacherRefund('succeeded');

  await expect(runModeration(server, command, refund.id)).rejects.toStrictEqual(
    new StartupError('This refund is already settled.'),
  );
});

test('support is reminded of a suspended teacher’s failed refund', async () => {
  await createSuspendedTeacherRefund();

  expect(await listReminderSubjects()).toEqual(['Refunds that need you: 1']);
});

test('support is reminded of a refund that failed after its teacher’s deletion', async () => {
  const { teacher, student, event } = await createPaidScenario(server);
  const booking = await reservePaidSeat(student, event);
  await getBody(teacher.post(`/events/${event.id}/cancel`));
  await server.runJobs();
  await getBody(teacher.delete('/me'));

  await server.payments.finishRefund(booking, 'failed');

  expect(await listReminderSubjects()).toEqual(['Refunds that need you: 1']);
});

test('support is not reminded of a refund that its teacher can retry', async () => {
  const { student, event } = await createPaidScenario(server);
  await createProviderRefund(student, event, 'failed');

  expect(await listReminderSubjects()).toEqual([]);
});
