import { expect, test } from 'vitest';
import {
  createDraft,
  createEvent,
  createTeacher,
  createUser,
  followTeacher,
} from '../../support/factories.ts';
import { getBody } from '../../support/httpClient.ts';
import { activatePayouts, createPaidScenario, reservePaidSeat } from '../../support/payments.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';

const server = setUpTestServer();

test('turning teacher mode off returns a user without a profile', async () => {
  const teacher = await createTeacher(server);

  const { body } = await teacher.delete('/me/teacher');

  expect(body).toMatchObject({ isTeacher: false, teacher: null });
});

test('turning teacher mode off hides the profile', async () => {
  const teacher = await createTeacher(server);
  const student = await createUser(server);

  await teacher.delete('/me/teacher');

  expect((await student.get(`/teachers/${teacher.id}`)).status).toBe(404);
});

test('a published event keeps teacher mode on, even without bookings', async () => {
  const teacher = await createTeacher(server);
  const event = await createEvent(teacher);

  const { body } = await teacher.delete('/me/teacher');

  expect(body.error).toMatchObject({
    code: 'teacher_mode_blocked',
    blockers: [{ kind: 'published_event', eventId: event.id }],
  });
  expect((await teacher.get('/me')).body.isTeacher).toBe(true);
});

test('a weekly series is one blocker, at its next date', async () => {
  const teacher = await createTeacher(server);
  const firstDate = await createEvent(teacher, { repeatWeeklyUntil: '2027-03-25' });
  server.clock.setTime(firstDate.endAt);

  const { body } = await teacher.delete('/me/teacher');

  expect(body.error.blockers).toMatchObject([
    { eventStartLocal: '2027-03-11T10:00', dateCount: 3 },
  ]);
});

test('events outside a series are separate blockers', async () => {
  const teacher = await createTeacher(server);
  await createEvent(teacher);
  await createEvent(teacher);

  const { body } = await teacher.delete('/me/teacher');

  expect(body.error.blockers).toMatchObject([{ dateCount: 1 }, { dateCount: 1 }]);
});

test('an event that has ended does not keep teacher mode on', async () => {
  const teacher = await createTeacher(server);
  server.clock.setTime((await createEvent(teacher)).endAt);

  expect((await teacher.delete('/me/teacher')).status).toBe(200);
});

test('an open refund keeps teacher mode on', async () => {
  const { teacher, student, event } = await createPaidScenario(server);
  await reservePaidSeat(student, event);
  await getBody(teacher.post(`/events/${event.id}/cancel`));

  const { body } = await teacher.delete('/me/teacher');

  expect(body.error.blockers).toMatchObject([{ kind: 'outgoing_refund', eventId: event.id }]);
});

test('turning teacher mode on again restores the profile, followers and payout account', async () => {
  const teacher = await createTeacher(server);
  await activatePayouts(teacher);
  await followTeacher(await createUser(server), teacher);
  const userBefore = await getBody(teacher.get('/me'));
  await getBody(teacher.delete('/me/teacher'));

  const { body } = await teacher.put('/me/teacher', await getBody(teacher.get('/me/teacher')));

  expect(body).toEqual(userBefore);
});

test('turning teacher mode off keeps drafts', async () => {
  const teacher = await createTeacher(server);
  const draft = await createDraft(teacher);

  await getBody(teacher.delete('/me/teacher'));

  expect((await teacher.get(`/events/${draft.id}`)).body.status).toBe('draft');
});

test('a user who has never taught has no saved profile', async () => {
  const student = await createUser(server);

  expect((await student.get('/me/teacher')).status).toBe(404);
});

test('of publishing and concurrently turning teacher mode off, exactly one succeeds', async () => {
  for (let round = 0; round < 8; round++) {
    const teacher = await createTeacher(server);
    const draft = await createDraft(teacher);

    const responses = await Promise.all([
      teacher.post(`/events/${draft.id}/publish`),
      teacher.delete('/me/teacher'),
    ]);

    expect(responses.filter(response => response.status === 200)).toHaveLength(1);
  }
});
