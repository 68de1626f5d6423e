import { parse } from 'csv-parse/sync';
import { beforeEach, expect, test } from 'vitest';
import { createEvent, createTeacher, createUser, reserveSeat } from '../../support/factories.ts';
import { createPaidScenario, payForBooking } from '../../support/payments.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';

const server = setUpTestServer();
let teacher;
let event;

beforeEach(async () => {
  teacher = await createTeacher(server);
  event = await createEvent(teacher);
});

async function addAttendee(displayName) {
  const student = await createUser(server, { displayName });
  server.clock.advanceBy({ minutes: 1 });
  return { student, booking: await reserveSeat(student, event) };
}

async function createExpiredHold() {
  const scenario = await createPaidScenario(server);
  ({ teacher, event } = scenario);
  const hold = await reserveSeat(scenario.student, event);
  server.clock.advanceBy({ minutes: 16 });
  return hold;
}

async function listRegistrations(query = {}) {
  return (await teacher.get(`/events/${event.id}/registrations`, query)).body.items;
}

async function downloadCsv() {
  return (await teacher.get(`/events/${event.id}/registrations.csv`)).body;
}

test('registrations list each booking with its status', async () => {
  await addAttendee('Ana');
  const { student, booking } = await addAttendee('Ben');
  await student.delete(`/bookings/${booking.id}`);
  expect(await listRegistrations()).toMatchObject([
    { student: { displayName: 'Ana' }, status: 'confirmed' },
    { student: { displayName: 'Ben' }, status: 'cancelled' },
  ]);
});

test('an expired hold is not listed', async () => {
  await createExpiredHold();
  await server.runPeriodicJobs();
  expect(await listRegistrations()).toEqual([]);
});

test('a late payment whose refund failed is listed', async ({ onTestFinished }) => {
  const hold = await createExpiredHold();
  await server.payments.setFaults({ refundStatus: 'failed' });
  onTestFinished(() => server.payments.setFaults({}));
  await payForBooking(hold);
  await server.runJobs();
  expect(await listRegistrations()).toMatchObject([{ id: hold.id, refund: { status: 'failed' } }]);
});

test('a name search ignores case, accents and word order', async () => {
  await addAttendee('Ana López');
  await addAttendee('Ana Berg');
  expect(await listRegistrations({ q: 'LOPEZ an' })).toMatchObject([
    { student: { displayName: 'Ana López' } },
  ]);
});

test('the teacher checks an attendee in', async () => {
  const { booking } = await addAttendee('Ana');
  await teacher.put(`/bookings/${booking.id}/check-in`, { checkedIn: true });
  expect(await listRegistrations()).toMatchObject([{ checkedIn: true }]);
});

test('a cancelled booking cannot be checked in', async () => {
  const { student, booking } = await addAttendee('Ana');
  await student.delete(`/bookings/${booking.id}`);
  expect((await teacher.put(`/bookings/${booking.id}/check-in`, { checkedIn: true })).status).toBe(
    409,
  );
});

test('the CSV starts with exactly one BOM and ends lines with CRLF', async () => {
  await addAttendee('Jürgen');
  expect(await downloadCsv()).toBe(
    '\uFEFF"Name","Status","Booked (Berlin time)","Amount","Currency","Checked in"\r\n' +
      '"Jürgen","Confirmed","2027-03-01 10:01","0","EUR","No"\r\n',
  );
});

test.each([
  ['Jo "Om", Jr', 'Jo "Om", Jr'],
  ['=1+1', "'=1+1"],
  ['@SUM(A1)', "'@SUM(A1)"],
  ['＝1+1', "'＝1+1"],
])('the name %s is the single text cell %s', async (name, expectedCell) => {
  await addAttendee(name);
  const [row] = parse(await downloadCsv(), { bom: true, columns: true });
  expect(row.Name).toBe(expectedCell);
});
