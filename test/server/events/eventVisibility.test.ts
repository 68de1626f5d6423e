import { expect, test } from 'vitest';
import { createEvent, createTeacher, createUser, reserveSeat } from '../../support/factories.ts';
import { activatePayouts } from '../../support/payments.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';

const server = setUpTestServer();
const HOME_VENUE = {
  address: 'Rigaer Straße 4, Berlin',
  lat: 52.5180874,
  lng: 13.4548722,
  addressPrivate: true,
};

async function createScenario(eventFields) {
  const teacher = await createTeacher(server);
  await activatePayouts(teacher);
  const event = await createEvent(teacher, eventFields);
  const student = await createUser(server);
  const readAsStudent = async () => (await student.get(`/events/${event.id}`)).body;
  return { teacher, event, student, readAsStudent };
}

test('the online link appears once the booking is confirmed', async () => {
  const { event, student, readAsStudent } = await createScenario({ mode: 'online' });
  expect((await readAsStudent()).onlineUrl).toBeNull();
  await reserveSeat(student, event);
  expect((await readAsStudent()).onlineUrl).toBe('https://video.example.com/room');
});

test('a hold does not reveal the online link', async () => {
  const { event, student, readAsStudent } = await createScenario({
    mode: 'online',
    priceMinor: 900,
  });
  await reserveSeat(student, event);
  expect((await readAsStudent()).onlineUrl).toBeNull();
});

test('cancelling a booking hides the online link again', async () => {
  const { event, student, readAsStudent } = await createScenario({ mode: 'online' });
  await student.delete(`/bookings/${(await reserveSeat(student, event)).id}`);
  expect((await readAsStudent()).onlineUrl).toBeNull();
});

test('a private address is replaced by a rounded point before booking', async () => {
  const { readAsStudent } = await createScenario(HOME_VENUE);
  expect(await readAsStudent()).toMatchObject({ address: null, lat: 52.52, lng: 13.45 });
});

test('a confirmed booker gets the private address and the exact point', async () => {
  const { event, student, readAsStudent } = await createScenario(HOME_VENUE);
  await reserveSeat(student, event);
  expect(await readAsStudent()).toMatchObject(HOME_VENUE);
});

test('the cancellation note reaches only those who had booked', async () => {
  const { teacher, event, student, readAsStudent } = await createScenario({});
  const stranger = await createUser(server);
  await reserveSeat(student, event);
  await teacher.post(`/events/${event.id}/cancel`, { note: 'I am unwell.' });
  expect((await readAsStudent()).cancellationNote).toBe('I am unwell.');
  expect((await stranger.get(`/events/${event.id}`)).body.cancellationNote).toBeNull();
});
