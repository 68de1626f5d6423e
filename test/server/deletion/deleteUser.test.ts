import { expect, test } from 'vitest';
import {
  createDraft,
  createEvent,
  createTeacher,
  createUser,
  followTeacher,
  reserveSeat,
  uploadPhoto,
} from '../../support/factories.ts';
import { getBody } from '../../support/httpClient.ts';
import { activatePayouts, createPaidScenario, reservePaidSeat } from '../../support/payments.ts';
import { blockUser, findTextInDatabase, postReport } from '../../support/safety.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';
import { requestCode, signInByEmail } from '../../support/signIn.ts';

const server = setUpTestServer();

const SURNAME = 'Quillfeather';

/** Creates a teacher who has used every feature and has put `SURNAME` in every text field. */
async function createTeacherWithHistory() {
  const text = `Zephyrine ${SURNAME}`;
  const user = await createTeacher(server, { displayName: text, bio: text });
  const { teacher, student, event } = await createPaidScenario(server);
  const photoUrls = await Promise.all([1, 2, 3].map(() => uploadPhoto(user)));
  const [photoUrl, imageUrl] = photoUrls;

  await getBody(user.patch('/me', { photoUrl, homeName: text, homeLat: 52, homeLng: 13 }));
  await getBody(user.put('/devices', { token: SURNAME, platform: 'ios', enabled: true }));
  await requestCode(server, user.email);
  await followTeacher(user, teacher);
  await reservePaidSeat(user, event);

  await getBody(student.put('/devices', { token: student.id, platform: 'ios', enabled: true }));
  await followTeacher(student, user);
  await activatePayouts(user);
  const eventFields = { title: text, description: text, venueName: text, address: text, imageUrl };
  const ownEvent = await createEvent(user, { ...eventFields, priceMinor: 1000 });
  await reservePaidSeat(student, ownEvent);
  await getBody(user.patch(`/events/${ownEvent.id}`, { address: `${text} 2`, lat: 52, lng: 13 }));
  await getBody(user.post('/messages', { audience: 'followers', text, imageUrl }));
  await getBody(user.post('/messages', { audience: 'event', eventId: ownEvent.id, text }));

  const onlineUrl = `https://video.example.com/${SURNAME}`;
  const cancelledEvent = await createEvent(user, { title: text, mode: 'online', onlineUrl });
  await reserveSeat(student, cancelledEvent);
  await getBody(user.post(`/events/${cancelledEvent.id}/cancel`, { note: text }));
  await createDraft(user, eventFields);
  await createEvent(user, { ...eventFields, startAt: server.clock.getTimeAfter({ days: 20 }) });

  await getBody(postReport(user, 'teacher', teacher, { details: text }));
  await getBody(postReport(student, 'teacher', user, { details: text }));
  await blockUser(user, await createUser(server));
  await server.runJobs();
  return { user, photoIds: photoUrls.map(url => url.split('/').at(-1)) };
}

test('no table keeps the id, name, e-mail address or photos of a deleted account', async () => {
  const { user, photoIds } = await createTeacherWithHistory();
  const personalData = [user.id, SURNAME, user.email, ...photoIds];
  server.clock.advanceBy({ days: 4 });
  expect(await findTextInDatabase(server, personalData)).toContain(`public.pushes: ${SURNAME}`);

  await getBody(user.delete('/me'));

  expect(await findTextInDatabase(server, personalData)).toEqual([]);
});

test('deletion revokes every session', async () => {
  const user = await createUser(server);
  const { token } = await signInByEmail(server, user.email);

  await user.delete('/me');

  const headers = { authorization: `Bearer ${token}` };
  expect((await server.anonymous.send('GET', '/me', undefined, headers)).status).toBe(401);
});

test('the address of a deleted account starts a new account', async () => {
  const user = await createUser(server);
  await user.delete('/me');

  const grant = await signInByEmail(server, user.email);

  expect(grant.user.id).not.toBe(user.id);
});

test('deletion frees the seats of future free bookings', async () => {
  const teacher = await createTeacher(server);
  const event = await createEvent(teacher, { capacity: 1 });
  const student = await createUser(server);
  await reserveSeat(student, event);

  await student.delete('/me');

  expect((await teacher.get(`/events/${event.id}`)).body.placesLeft).toBe(1);
});

test('a past booking stays in the teacher’s count', async () => {
  const teacher = await createTeacher(server);
  const event = await createEvent(teacher);
  const student = await createUser(server);
  await reserveSeat(student, event);
  server.clock.setTime(event.endAt);

  await getBody(student.delete('/me'));

  expect((await teacher.get(`/events/${event.id}`)).body.bookedCount).toBe(1);
});

test('deletion corrects follower counts', async () => {
  const teacher = await createTeacher(server);
  const student = await createUser(server);
  await followTeacher(student, teacher);

  await student.delete('/me');

  expect((await teacher.get('/me')).body.teacher.followerCount).toBe(0);
});

test('deletion cancels events that nobody has booked', async () => {
  const teacher = await createTeacher(server);
  const event = await createEvent(teacher);
  const student = await createUser(server);

  await teacher.delete('/me');

  expect((await student.get(`/events/${event.id}`)).body.status).toBe('cancelled');
});

test.each([
  [{ styles: ['vinyasa'], type: 'class' }, 'Vinyasa class'],
  [{ styles: ['other'], type: 'other', mode: 'online' }, 'Yoga event'],
])('a deleted teacher’s past event %j stays in history as "%s"', async (fields, title) => {
  const teacher = await createTeacher(server);
  const event = await createEvent(teacher, { ...fields, imageUrl: await uploadPhoto(teacher) });
  const student = await createUser(server);
  await reserveSeat(student, event);
  server.clock.setTime(event.endAt);

  await teacher.delete('/me');

  const { items } = await getBody(student.get('/schedule', { when: 'past' }));
  expect(items[0].event).toMatchObject({
    title,
    teacher: null,
    description: '',
    imageUrl: null,
    address: null,
    onlineUrl: null,
  });
});

test('jobs that were queued before a deletion still succeed', async () => {
  const teacher = await createTeacher(server);
  const student = await createUser(server);
  await followTeacher(student, teacher);
  await reserveSeat(student, await createEvent(teacher));
  await getBody(teacher.post('/messages', { audience: 'followers', text: 'Hello' }));

  await getBody(student.delete('/me'));
  await getBody(teacher.delete('/me'));

  expect(await server.attemptJobs()).toEqual([]);
});

test('two teachers who follow each other can be deleted concurrently', async () => {
  const first = await createTeacher(server);
  const second = await createTeacher(server);
  await followTeacher(first, second);
  await followTeacher(second, first);

  const responses = await Promise.all([first.delete('/me'), second.delete('/me')]);

  expect(responses.map(response => response.status)).toEqual([204, 204]);
});
