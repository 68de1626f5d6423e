import fc from 'fast-check';
import sql from 'sql-template-tag';
import { beforeAll, expect, test, vi } from 'vitest';
import { createPaymentReconciler } from '../../../server/src/features/payments/paymentReconciler.ts';
import { sweepPayments } from '../../../server/src/features/payments/sweepPayments.ts';
import { auditBookings, auditInvariants } from '../../support/auditBookings.ts';
import { createEvent, createTeacher, createUser } from '../../support/factories.ts';
import { getBody } from '../../support/httpClient.ts';
import { activatePayouts } from '../../support/payments.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';
import { BookingModel } from './bookingModel.ts';

const CAPACITY = 2;
const STUDENT_COUNT = 4;

// Each property runs hundreds of commands, and shrinking a failure runs many more.
vi.setConfig({ testTimeout: 300_000 });

const server = setUpTestServer();
let teacher;
let students;

beforeAll(async () => {
  teacher = await createTeacher(server);
  await activatePayouts(teacher);
  students = await Promise.all(Array.from({ length: STUDENT_COUNT }, () => createUser(server)));
});

/** Each sweep has its own reconciler, as it would in a separate process. */
function runSweep() {
  return sweepPayments(server.context, createPaymentReconciler(server.context));
}

/** Each action changes the server and the model alike. */
const ACTIONS = {
  async reserveSeat(model, { studentIndex }) {
    const { status, body } = await students[studentIndex].post(`/events/${model.eventId}/bookings`);
    if (status === 201 && body.paymentUrl) model.addHold(studentIndex, body);
    expect([201, 409, 503]).toContain(status);
    return body.error?.code;
  },
  async submitPage(model, { outcome, faults }, booking) {
    await server.payments.settleCheckout(booking, outcome);
    booking.outcome ??= outcome;
    if (faults.noticeCount > 0) model.settleBooking(booking);
  },
  async repeatNotice(model, { faults }, booking) {
    await server.payments.sendNotice(booking);
    if (faults.noticeCount > 0) model.settleBooking(booking);
  },
  async refundInDashboard(model, { faults }, booking) {
    await server.payments.refundInDashboard(booking);
    if (booking.outcome === 'paid') booking.outcome = 'refunded';
    if (faults.noticeCount > 0) model.settleBooking(booking);
  },
  async cancelReservation(_model, _command, booking) {
    await getBody(students[booking.studentIndex].delete(`/bookings/${booking.id}`));
    booking.status = 'ended';
  },
  async cancelEvent(model) {
    await getBody(teacher.post(`/events/${model.eventId}/cancel`));
    model.cancelEvent();
  },
  async advanceClock(model, { minutes }) {
    server.clock.advanceBy({ minutes });
    model.advanceClock(minutes);
  },
  async runSweep(model, { failure }) {
    await ACTIONS.advanceClock(model, { minutes: 1 });
    if (failure) await server.payments.failNextCall(failure);
    await runSweep();
    for (const hold of model.listHolds()) model.settleBooking(hold);
  },
};

const ACTION_WEIGHTS = {
  reserveSeat: 12,
  submitPage: 12,
  runSweep: 8,
  cancelReservation: 6,
  advanceClock: 4,
  repeatNotice: 3,
  refundInDashboard: 2,
  cancelEvent: 1,
};

function chooseWeighted(weightedValues) {
  return fc.oneof(
    ...weightedValues.map(([value, weight]) => ({ arbitrary: fc.constant(value), weight })),
  );
}

const faultsArbitrary = fc.record({
  isDown: chooseWeighted([
    [false, 6],
    [true, 1],
  ]),
  noticeCount: fc.nat(2),
  refundStatus: fc.constantFrom('succeeded', 'pending', 'failed'),
});

const commandArbitrary = fc.record({
  action: chooseWeighted(Object.entries(ACTION_WEIGHTS)),
  studentIndex: fc.nat(STUDENT_COUNT - 1),
  recentBookingIndex: fc.nat(2),
  outcome: fc.constantFrom('paid', 'paid', 'paid', 'failed'),
  minutes: fc.constantFrom(5, 14, 15),
  faults: faultsArbitrary,
  failure: fc.option(
    fc.record({
      operation: fc.constantFrom('createRefund', 'closeCheckout'),
      takesEffect: fc.boolean(),
    }),
    { freq: 2 },
  ),
});

/** Starts with one hold, so that every command has a booking to act on. */
async function startRun() {
  const event = await createEvent(teacher, { priceMinor: 2400, capacity: CAPACITY });
  const model = Object.assign(new BookingModel(CAPACITY), { eventId: event.id });
  await ACTIONS.reserveSeat(model, { studentIndex: 0 });
  return model;
}

function runCommand(model, command) {
  const booking = model.bookings.at(-1 - (command.recentBookingIndex % model.bookings.length));
  return ACTIONS[command.action](model, command, booking);
}

function listActiveBookings(eventId) {
  return server.db.query(sql`
    SELECT id, status FROM bookings WHERE event_id = ${eventId} AND (status = 'confirmed'
      OR status = 'pending_payment' AND hold_expires_at > ${server.clock.now()})
    ORDER BY sequence`);
}

/** The provider recovers and redelivers its notices, and the teacher retries each open refund. */
async function finishRun(model) {
  expect(await auditInvariants(server.db)).toEqual([]);
  await server.payments.setFaults({});
  for (const booking of model.bookings) await server.payments.finishRefund(booking, 'succeeded');
  server.clock.advanceBy({ hours: 1 });
  await runSweep();
  for (const refund of (await getBody(teacher.get('/me/refunds'))).items) {
    expect(refund.status).toBe('failed');
    await getBody(teacher.post(`/refunds/${refund.id}/retry`));
  }
  expect(await auditBookings(server.db)).toEqual([]);
}

const resetFaults = () => server.payments.setFaults({});

test('any sequence of commands matches the model and settles every payment once', async () => {
  const commandsArbitrary = fc.array(commandArbitrary, { maxLength: 40, size: 'max' });
  const property = fc.asyncProperty(commandsArbitrary, async commands => {
    const model = await startRun();
    for (const command of commands) {
      await server.payments.setFaults(command.faults);
      model.isProviderDown = command.faults.isDown;
      const expectedRefusal =
        command.action === 'reserveSeat' ? model.predictRefusal(command.studentIndex) : undefined;
      expect(await runCommand(model, command)).toBe(expectedRefusal);
      expect(await listActiveBookings(model.eventId)).toEqual(
        model.listActiveBookings().map(({ id, status }) => ({ id, status })),
      );
    }
    await finishRun(model);
  });
  await fc.assert(property.beforeEach(resetFaults), { numRuns: 25 });
});

test('commands that run at the same time oversell nothing and settle every payment once', async () => {
  const batchArbitrary = fc.array(commandArbitrary, { minLength: 4, maxLength: 6 });
  const property = fc.asyncProperty(
    fc.array(batchArbitrary, { minLength: 4, maxLength: 8 }),
    async batches => {
      const model = await startRun();
      for (const commands of batches) {
        await server.payments.setFaults(commands[0].faults);
        await Promise.all(commands.map(command => runCommand(model, command)));
      }
      await finishRun(model);
    },
  );
  await fc.assert(property.beforeEach(resetFaults), { numRuns: 12, endOnFailure: true });
});

test('the audit reports a payment that the server has not settled', async () => {
  await server.payments.setFaults({ noticeCount: 0 });
  const [booking] = (await startRun()).bookings;
  await server.payments.settleCheckout(booking, 'paid');
  expect(await auditBookings(server.db)).toContain(
    `payment has neither a seat nor a finished refund: ${booking.paymentId}`,
  );
});
