import type { Booking } from '@unfurl/contract';
import { createEvent, createTeacher, createUser, reserveSeat, type TestUser } from './factories.ts';
import { getBody } from './httpClient.ts';
import type { TestServer } from './testServer.ts';

/** Submits the form on one of the stand-in's pages. */
export async function submitOutcome(pageUrl: string | null, outcome: string) {
  const response = await fetch(String(pageUrl), {
    method: 'POST',
    body: new URLSearchParams({ outcome }),
    redirect: 'manual',
  });
  const text = await response.text();
  if (response.status >= 400) throw new Error(`outcome=${outcome} got ${response.status}: ${text}`);
}

export async function finishOnboarding(teacher: TestUser, outcome: string) {
  const { url } = await getBody(teacher.post('/me/payouts'));
  await submitOutcome(url, outcome);
}

export function activatePayouts(teacher: TestUser) {
  return finishOnboarding(teacher, 'active');
}

export function payForBooking(booking: Booking) {
  return submitOutcome(booking.paymentUrl, 'paid');
}

export function fetchBooking(student: TestUser, booking: { id: string }): Promise<Booking> {
  return getBody(student.get(`/bookings/${booking.id}`));
}

/** Reserves and pays. Returns the confirmed booking. */
export async function reservePaidSeat(student: TestUser, event: { id: string }) {
  const hold = await reserveSeat(student, event);
  await payForBooking(hold);
  return fetchBooking(student, hold);
}

/** Creates a teacher with active payouts, their published €24 event and a student. */
export async function createPaidScenario(server: TestServer, eventFields = {}) {
  const teacher = await createTeacher(server);
  await activatePayouts(teacher);
  const event = await createEvent(teacher, { priceMinor: 2400, ...eventFields });
  return { teacher, event, student: await createUser(server) };
}

/** Books, pays and cancels, with the provider's refund in `refundStatus`. */
export async function createProviderRefund(
  student: TestUser,
  event: { id: string },
  refundStatus: 'pending' | 'failed',
) {
  const { payments, runJobs } = student.server;
  const booking = await reservePaidSeat(student, event);
  await payments.setFaults({ refundStatus });
  await getBody(student.delete(`/bookings/${booking.id}`));
  await runJobs();
  await payments.setFaults({});
}
