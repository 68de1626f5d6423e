import { expect, test } from 'vitest';
import {
  createEvent,
  createTeacher,
  createUser,
  followTeacher,
  reserveSeat,
} from '../../support/factories.ts';
import { getBody } from '../../support/httpClient.ts';
import { createPaidScenario, reservePaidSeat } from '../../support/payments.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';

const server = setUpTestServer();

async function expectBlockedBy(user, blocker) {
  const { status, body } = await user.delete('/me');
  expect(status).toBe(409);
  expect(body.error).toMatchObject({ code: 'deletion_blocked', blockers: [blocker] });
}

async function expectDeletable(user) {
  expect((await user.delete('/me')).status).toBe(204);
}

async function createOpenRefund() {
  const scenario = await createPaidScenario(server);
  const booking = await reservePaidSeat(scenario.student, scenario.event);
  const { refund } = await getBody(scenario.student.delete(`/bookings/${booking.id}`));
  return { ...scenario, refund };
}

/** Publishes a paid series of three dates, of which the student books the last two. */
async function createBookedSeries() {
  const scenario = await createPaidScenario(server, { repeatWeeklyUntil: '2027-03-18' });
  const [, ...bookedDates] = (await getBody(scenario.teacher.get('/studio/events'))).items;
  for (const date of bookedDates) await reservePaidSeat(scenario.student, date);
  return { ...scenario, bookedDates };
}

test('a future paid booking blocks deletion, and the refusal says how to clear it', async () => {
  const { student, event } = await createPaidScenario(server);
  await reservePaidSeat(student, event);

  await expectBlockedBy(student, {
    kind: 'paid_booking',
    eventId: event.id,
    eventTitle: event.title,
    eventStartLocal: event.startLocal,
    message: expect.stringContaining('Cancel'),
  });
});

test('a paid booking stops blocking when its event starts', async () => {
  const { student, event } = await createPaidScenario(server);
  await reservePaidSeat(student, event);
  server.clock.setTime(event.startAt);

  await expectDeletable(student);
});

test('a live hold blocks the student', async () => {
  const { student, event } = await createPaidScenario(server);
  await reserveSeat(student, event);

  await expectBlockedBy(student, { kind: 'live_hold' });
});

test('a live hold blocks the teacher', async () => {
  const { teacher, student, event } = await createPaidScenario(server);
  await reserveSeat(student, event);

  await expectBlockedBy(teacher, { kind: 'published_event' });
});

test.each(['student', 'teacher'])('an expired hold does not block the %s', async role => {
  const scenario = await createPaidScenario(server);
  await reserveSeat(scenario.student, scenario.event);
  server.clock.advanceBy({ minutes: 15 });

  await expectDeletable(scenario[role]);
});

test('an open refund blocks the student', async () => {
  const { student, refund } = await createOpenRefund();

  await expectBlockedBy(student, { kind: 'incoming_refund', refundId: refund.id });
});

test('an open refund blocks the teacher', async () => {
  const { teacher } = await createOpenRefund();

  await expectBlockedBy(teacher, { kind: 'outgoing_refund' });
});

test('a refund stops blocking once it has succeeded', async () => {
  const { student } = await createOpenRefund();
  await server.runJobs();

  await expectDeletable(student);
});

test('a refund stops blocking once the student has waived it', async () => {
  const { student, refund } = await createOpenRefund();
  await getBody(student.post(`/refunds/${refund.id}/waive`));

  await expectDeletable(student);
});

test('a published event with a free booking blocks its teacher', async () => {
  const teacher = await createTeacher(server);
  const event = await createEvent(teacher);
  await reserveSeat(await createUser(server), event);

  await expectBlockedBy(teacher, { kind: 'published_event', eventId: event.id });
});

test('the booked dates of a series are one blocker for the teacher', async () => {
  const { teacher, bookedDates } = await createBookedSeries();

  await expectBlockedBy(teacher, { eventId: bookedDates[0].id, dateCount: 2 });
});

test('the open refunds of a cancelled series are one blocker for the teacher', async () => {
  const { teacher, event } = await createBookedSeries();
  await getBody(teacher.post(`/events/${event.id}/cancel`, { scope: 'following' }));

  await expectBlockedBy(teacher, { kind: 'outgoing_refund', dateCount: 2 });
});

test('each paid date of a series is its own blocker for the student', async () => {
  const { student, bookedDates } = await createBookedSeries();

  const { blockers } = await getBody(student.get('/me/deletion-blockers'));

  expect(blockers).toMatchObject(bookedDates.map(date => ({ eventId: date.id, dateCount: 1 })));
});

test('the blockers that are listed beforehand are those of the refusal', async () => {
  const { student } = await createOpenRefund();
  await reservePaidSeat(student, (await createPaidScenario(server)).event);

  const { blockers } = await getBody(student.get('/me/deletion-blockers'));

  expect(blockers).toHaveLength(2);
  expect((await student.delete('/me')).body.error.blockers).toEqual(blockers);
});

test('a refused deletion changes nothing', async () => {
  const { teacher, student, event } = await createPaidScenario(server);
  await followTeacher(student, teacher);
  await reservePaidSeat(student, event);
  const userBefore = await getBody(teacher.get('/me'));

  await teacher.delete('/me');

  expect(await getBody(teacher.get('/me'))).toEqual(userBefore);
});

test.each(['student', 'teacher'])(
  'of a reservation and the %s’s concurrent deletion, exactly one succeeds',
  async role => {
    for (let round = 0; round < 8; round++) {
      const scenario = await createPaidScenario(server);
      const requests = [
        () => scenario.student.post(`/events/${scenario.event.id}/bookings`),
        () => scenario[role].delete('/me'),
      ];
      if (round % 2 === 1) requests.reverse();

      const responses = await Promise.all(requests.map(sendRequest => sendRequest()));

      const statusClasses = responses.map(response => Math.floor(response.status / 100));
      expect(statusClasses.sort()).toEqual([2, 4]);
    }
  },
);
