import { beforeEach, expect, test } from 'vitest';
import {
  buildEventInput,
  createDraft,
  createTeacher,
  createUser,
} from '../../support/factories.ts';
import { activatePayouts } from '../../support/payments.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';

const server = setUpTestServer();
let teacher;

beforeEach(async () => {
  teacher = await createTeacher(server);
});

test('a new event is a draft that only its teacher can read', async () => {
  const draft = await createDraft(teacher);
  const stranger = await createUser(server);
  expect(draft.status).toBe('draft');
  expect((await stranger.get(`/events/${draft.id}`)).status).toBe(404);
});

test('an account without teacher mode cannot create an event', async () => {
  const student = await createUser(server);
  expect((await student.post('/events', buildEventInput(server))).status).toBe(403);
});

test("a time without an offset is a wall time in the event's zone", async () => {
  const draft = await createDraft(teacher, {
    startAt: '2027-03-16T20:30',
    endAt: '2027-03-16T21:30',
    timezone: 'America/New_York',
  });
  expect(draft).toMatchObject({
    startAt: '2027-03-17T00:30:00.000Z',
    startLocal: '2027-03-16T20:30',
    zoneLabel: 'New York time',
  });
});

test('a wall time that occurs twice means the first', async () => {
  const draft = await createDraft(teacher, {
    startAt: '2027-10-31T02:30',
    endAt: '2027-10-31T04:00',
  });
  expect(draft.startAt).toBe('2027-10-31T00:30:00.000Z');
});

test('an event can last exactly 30 days of elapsed time', async () => {
  const draft = await createDraft(teacher, {
    startAt: '2027-03-10T10:00Z',
    endAt: '2027-04-09T10:00Z',
  });
  expect(draft.endLocal).toBe('2027-04-09T12:00');
});

test.each([
  ['startAt', { startAt: '2027-03-28T02:30', endAt: '2027-03-28T04:00' }],
  ['startAt', { startAt: '2027-02-30T10:00', endAt: '2027-03-05T10:00' }],
  ['endAt', { startAt: '2027-03-10T10:00Z', endAt: '2027-03-10T10:00Z' }],
  ['endAt', { startAt: '2027-03-10T10:00Z', endAt: '2027-04-09T10:01Z' }],
  ['timezone', { timezone: 'Europe/Atlantis' }],
  ['timezone', { timezone: '+02:00' }],
  ['timezone', { timezone: 'BST' }],
  ['title', { title: ' ab ' }],
  ['title', { title: 'a'.repeat(81) }],
  ['description', { description: 'a'.repeat(4001) }],
  ['styles', { styles: [] }],
  ['capacity', { capacity: 0 }],
  ['capacity', { capacity: 501 }],
  ['priceMinor', { priceMinor: -1 }],
  ['priceMinor', { priceMinor: 49 }],
  ['priceMinor', { priceMinor: 1500.5, currency: 'JPY' }],
  ['currency', { currency: 'XYZ' }],
  ['onlineUrl', { mode: 'online', onlineUrl: null }],
  ['onlineUrl', { mode: 'online', onlineUrl: 'javascript:alert(1)' }],
  ['onlineUrl', { mode: 'online', onlineUrl: 'https://https://video.example.com/room' }],
  ['address', { address: '', lat: null, lng: null }],
  ['imageUrl', { imageUrl: 'https://example.com/a.jpg' }],
])('%s is named in the refusal of input %#', async (field, fields) => {
  const response = await teacher.post('/events', buildEventInput(server, fields));
  expect(response.status).toBe(422);
  expect(Object.keys(response.body.error.fields)).toEqual([field]);
});

test('parallel requests with one Idempotency-Key create one event', async () => {
  const sendRequest = () =>
    teacher.post('/events', buildEventInput(server), { 'idempotency-key': 'a' });
  const [first, second] = await Promise.all([sendRequest(), sendRequest()]);
  expect(second).toMatchObject({ status: 201, body: { id: first.body.id } });
});

test('a draft whose start has passed cannot be published', async () => {
  const draft = await createDraft(teacher);
  server.clock.setTime(draft.startAt);
  expect((await teacher.post(`/events/${draft.id}/publish`)).body.error.fields).toHaveProperty(
    'startAt',
  );
});

test('a paid draft is published only after payouts are active', async () => {
  const draft = await createDraft(teacher, { priceMinor: 1500 });
  expect((await teacher.post(`/events/${draft.id}/publish`)).body.error.code).toBe(
    'payouts_required',
  );
  await activatePayouts(teacher);
  expect((await teacher.post(`/events/${draft.id}/publish`)).body.status).toBe('published');
});

test('publishing again keeps the first publish time', async () => {
  const draft = await createDraft(teacher);
  const first = await teacher.post(`/events/${draft.id}/publish`);
  server.clock.advanceBy({ minutes: 1 });
  expect((await teacher.post(`/events/${draft.id}/publish`)).body).toEqual(first.body);
});
