import { expect, test } from 'vitest';
import { createEvent, createTeacher, reserveSeat } from '../../support/factories.ts';
import { getBody } from '../../support/httpClient.ts';
import {
  createAttendee,
  createFollower,
  messageAttendees,
  messageFollowers,
} from '../../support/messages.ts';
import { createPaidScenario, reservePaidSeat } from '../../support/payments.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';
import { expectPushAndMail, listNoticeTexts } from './noticeTexts.ts';

const server = setUpTestServer();
const NEW_TIME = { startAt: '2027-03-05T18:30', endAt: '2027-03-05T19:30' };

async function createFreeBooking(eventFields = {}) {
  const teacher = await createTeacher(server);
  const event = await createEvent(teacher, eventFields);
  const student = await createAttendee(teacher, event);
  await server.runJobs();
  return { teacher, event, student };
}

async function createPaidBooking() {
  const scenario = await createPaidScenario(server);
  const booking = await reservePaidSeat(scenario.student, scenario.event);
  await server.runJobs();
  return { ...scenario, booking };
}

test('a message to followers is pushed and not mailed', async () => {
  const teacher = await createTeacher(server);
  const follower = await createFollower(teacher);
  const message = await messageFollowers(teacher);
  await server.runJobs();

  expect(server.getPushesTo(follower)).toEqual([
    {
      userIds: [follower.id],
      title: 'Mira Shah',
      body: message.text,
      data: { messageId: message.id },
    },
  ]);
  expect(server.getMailsTo(follower)).toEqual([]);
});

test('a long message is shortened in its push without splitting a character', async () => {
  const teacher = await createTeacher(server);
  const follower = await createFollower(teacher);
  await messageFollowers(teacher, '🧘'.repeat(1000));
  await server.runJobs();

  expect(server.getPushesTo(follower)[0].body).toBe(`${'🧘'.repeat(239)}…`);
});

test('a message to attendees is pushed and mailed to those confirmed when it was sent', async () => {
  const { teacher, event, student } = await createFreeBooking();
  await messageAttendees(teacher, event);
  const laterAttendee = await createAttendee(teacher, event);
  await server.runJobs();

  expect(server.getPushesTo(student).at(-1).body).toBe('Bring a blanket.');
  expect(server.getMailsTo(student).at(-1).text).toContain('Bring a blanket.');
  expect(listNoticeTexts(laterAttendee, '').join()).not.toContain('blanket');
});

test("a teacher's text stays text in the HTML part", async () => {
  const { teacher, event, student } = await createFreeBooking({ title: '<b>Flow</b>' });
  await messageAttendees(teacher, event, '<img src=x>');
  await server.runJobs();

  const { html } = server.getMailsTo(student).at(-1);
  expect(html).toContain('&lt;img src=x&gt;');
  expect(html).not.toMatch(/<img|<b>/);
});

test('followers get one push for a weekly series, without its link', async () => {
  const teacher = await createTeacher(server);
  const follower = await createFollower(teacher);
  const event = await createEvent(teacher, { mode: 'online', repeatWeeklyUntil: '2027-03-25' });
  await server.runJobs();

  expect(server.getPushesTo(follower)).toMatchObject([
    {
      title: 'New class from Mira Shah',
      body: 'Slow flow · Weekly from Thu 4 Mar, 10:00 (Berlin time)',
      data: { eventId: event.id },
    },
  ]);
});

test('a free confirmation has the link and a calendar file, and mentions no money', async () => {
  const { event, student } = await createFreeBooking({ mode: 'online' });

  const [mail] = server.getMailsTo(student);
  expect(mail.text).toContain(event.onlineUrl);
  expect(mail.text).not.toMatch(/receipt|paid|refund|€/i);
  expect(String(mail.attachments[0].content)).toContain('DTSTART:20270304T090000Z');
});

test('a paid confirmation is a receipt', async () => {
  const { student, booking } = await createPaidBooking();

  expect(server.getMailsTo(student)[0].text).toContain(
    `Paid: €24\nPaid to: Mira Shah\nDate: 1 March 2027\nReference: ${booking.id}`,
  );
});

test('a confirmation is not sent once the booking is cancelled', async () => {
  const teacher = await createTeacher(server);
  const student = await createAttendee(teacher, await createEvent(teacher, { mode: 'online' }));
  await student.delete(`/bookings/${student.booking.id}`);
  await server.runJobs();

  expect(listNoticeTexts(student, '')).toEqual([]);
});

test.each([
  ['time', {}, NEW_TIME, /New time: Fri 5 Mar, 18:30–19:30 \(Berlin time\)\nWas: Thu 4 Mar, 10:00/],
  [
    'mode',
    {},
    { mode: 'online', onlineUrl: 'https://example.com/a' },
    /New place: Online\nWas: Fern Studio, Torstraße 1/,
  ],
  ['link', { mode: 'online' }, { onlineUrl: 'https://example.com/b' }, /new link/],
])('a change of %s is described by push and mail', async (_name, fields, patch, pattern) => {
  const { teacher, event, student } = await createFreeBooking(fields);
  await getBody(teacher.patch(`/events/${event.id}`, patch));
  await server.runJobs();

  expectPushAndMail(student, 'Changed', pattern);
});

test('a student who cancels before a change is delivered does not get the new private address', async () => {
  const { teacher, event, student } = await createFreeBooking({ addressPrivate: true });
  await getBody(
    teacher.patch(`/events/${event.id}`, { address: 'Gartenweg 7', lat: 52.4, lng: 13.3 }),
  );
  await student.delete(`/bookings/${student.booking.id}`);
  await server.runJobs();

  expect(listNoticeTexts(student, '').join()).not.toContain('Gartenweg');
});

test('the cancellation of a free event carries the note and mentions no money', async () => {
  const { teacher, event, student } = await createFreeBooking();
  await teacher.post(`/events/${event.id}/cancel`, { note: 'I am unwell.' });
  await server.runJobs();

  expectPushAndMail(student, 'Cancelled', /I am unwell/);
  expect(listNoticeTexts(student, '').join()).not.toMatch(/refund|payment|€/i);
});

test('muting every kind leaves only changes and cancellations, and all mail', async () => {
  const teacher = await createTeacher(server);
  const student = await createFollower(teacher);
  const kinds = Object.keys(await getBody(student.get('/me/notifications')));
  await student.patch('/me/notifications', Object.fromEntries(kinds.map(kind => [kind, false])));

  const event = await createEvent(teacher);
  await reserveSeat(student, event);
  await messageFollowers(teacher);
  await messageAttendees(teacher, event);
  await teacher.patch(`/events/${event.id}`, NEW_TIME);
  await server.runJobs();
  await teacher.post(`/events/${event.id}/cancel`);
  await server.runJobs();

  expect(server.getPushesTo(student).map(push => push.title)).toEqual([
    'Changed: Slow flow',
    'Cancelled: Slow flow',
  ]);
  expect(server.getMailsTo(student)).toHaveLength(4);
});

test('a preference patch changes only the kinds that it names', async () => {
  const user = await createTeacher(server);
  await user.patch('/me/notifications', { newEvents: false, followerMessages: false });

  expect((await user.patch('/me/notifications', { newEvents: true })).body).toEqual({
    newEvents: true,
    followerMessages: false,
    attendeeMessages: true,
    bookingConfirmations: true,
  });
});
