import { beforeEach } from 'vitest';
import { reserveSeat } from '../../support/factories.ts';
import { createPaidScenario, fetchBooking, payForBooking } from '../../support/payments.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';

/** A test server whose stand-in starts each test without faults, and scenarios on it. */
export function setUpPaymentServer() {
  const server = setUpTestServer();
  beforeEach(() => server.payments.setFaults({}));

  async function createHold(eventFields = {}) {
    const scenario = await createPaidScenario(server, eventFields);
    const { student, event } = scenario;
    const booking = await reserveSeat(student, event);
    return {
      ...scenario,
      booking,
      /** Like the app's polling, this makes the server ask the provider about a hold. */
      pollBooking: () => fetchBooking(student, booking),
      readEvent: async () => (await student.get(`/events/${event.id}`)).body,
      readLedger: () => server.payments.getLedgerEntry(booking),
      cancelReservation: () => student.delete(`/bookings/${booking.id}`),
    };
  }

  async function createPaidBooking(eventFields = {}) {
    const scenario = await createHold(eventFields);
    await payForBooking(scenario.booking);
    return scenario;
  }

  async function sweepAfter(duration) {
    server.clock.advanceBy(duration);
    await server.runPeriodicJobs();
  }

  return { server, createHold, createPaidBooking, sweepAfter };
}
