import { createEvent, createTeacher, createUser, reserveSeat } from '../support/factories.ts';
import { createPaidScenario, payForBooking } from '../support/payments.ts';
import { expect, test } from './support/fixtures.ts';
import {
  expectHeading,
  getPaymentPage,
  openCheckout,
  pressButton,
  startPayment,
} from './support/payments.ts';

/** Without live updates, the app learns of a change only from its own requests. */
function disableLiveUpdates(page) {
  return page.routeWebSocket(/realtime/, () => {});
}

test('a 409 for a full event refreshes Checkout', async ({ page, server, openApp }) => {
  const event = await createEvent(await createTeacher(server), { capacity: 1 });
  await disableLiveUpdates(page);
  await openCheckout(openApp, await createUser(server), event);
  await page.route('**/bookings', async route => {
    await reserveSeat(await createUser(server), event);
    await route.continue();
  });

  await pressButton(page, 'Confirm booking');
  await expect(page.getByRole('alert')).toContainText('The last place has just been taken');
  await expect(page.getByRole('button', { name: 'Full' })).toBeDisabled();
});

test('a changed price is shown before it can be paid', async ({ page, server, openApp }) => {
  const { teacher, student, event } = await createPaidScenario(server);
  await disableLiveUpdates(page);
  await openCheckout(openApp, student, event);
  await page.route('**/bookings', async route => {
    await teacher.patch(`/events/${event.id}`, { priceMinor: 3000 });
    await route.continue();
  });

  await pressButton(page, 'Pay €24');
  await expect(page.getByRole('alert')).toContainText('The price has changed');
  await expect(page.getByRole('button', { name: 'Pay €30' })).toBeEnabled();
});

test('a reservation whose response is lost ends confirmed', async ({ page, server, openApp }) => {
  const event = await createEvent(await createTeacher(server), { capacity: 1 });
  await disableLiveUpdates(page);
  await openCheckout(openApp, await createUser(server), event);
  await page.route('**/bookings', async route => {
    await route.fetch();
    await route.abort('timedout');
  });

  await pressButton(page, 'Confirm booking');
  await expectHeading(page, 'You’re booked');
});

test('an overlap warns and does not block', async ({ server, openApp }) => {
  const teacher = await createTeacher(server);
  const student = await createUser(server);
  await reserveSeat(student, await createEvent(teacher, { title: 'Morning yin' }));
  const page = await openCheckout(openApp, student, await createEvent(teacher));

  await expect(page.getByText('You also have Morning yin').filter({ visible: true })).toBeVisible();
  await pressButton(page, 'Confirm booking');
  await expectHeading(page, 'You’re booked');
});

test('the cancellation terms change at the deadline', async ({ server, openApp }) => {
  const startAt = server.clock.getTimeAfter({ hours: 25 });
  const { student, event } = await createPaidScenario(server, { startAt });
  const page = await openCheckout(openApp, student, event);
  await expect(
    page
      .getByText('You can cancel before 11:00 today for a full refund.')
      .filter({ visible: true }),
  ).toBeVisible();

  server.clock.advanceBy({ minutes: 61 });
  await page.clock.fastForward('01:01:00');
  await expect(
    page.getByText('This booking cannot be cancelled').filter({ visible: true }),
  ).toBeVisible();
});

test('a failed payment can be followed by a successful one', async ({ server, openApp }) => {
  const page = await startPayment(openApp, await createPaidScenario(server, { capacity: 1 }));
  await pressButton(getPaymentPage(page), 'Fail the payment');
  await expectHeading(page, 'The payment didn’t go through');

  await pressButton(page, 'Book again');
  await pressButton(page, 'Pay €24');
  await pressButton(getPaymentPage(page), 'Pay €24');
  await expectHeading(page, 'You’re booked');
});

test('polling continues past ten seconds until it finds the payment', async ({
  page,
  server,
  openApp,
}) => {
  await disableLiveUpdates(page);
  await startPayment(openApp, await createPaidScenario(server));
  await server.payments.setFaults({ isDown: true });
  await pressButton(getPaymentPage(page), 'Pay €24');
  await expectHeading(page, 'Checking your payment');

  server.clock.advanceBy({ seconds: 10 });
  await page.clock.fastForward(10_000);
  await expectHeading(page, 'Still waiting for your payment');

  await server.payments.setFaults({});
  server.clock.advanceBy({ seconds: 5 });
  await page.clock.fastForward(5_000);
  await expectHeading(page, 'You’re booked');
});

test('going back from the payment page offers to release the place', async ({
  server,
  openApp,
}) => {
  const { student, event } = await createPaidScenario(server, { capacity: 1 });
  const page = await startPayment(openApp, { student, event });
  await getPaymentPage(page).getByRole('link', { name: 'Go back without paying' }).click();

  await pressButton(page, 'Release my place');
  await pressButton(page, 'Release place');
  await expectHeading(page, 'You released your place');
  expect((await student.get(`/events/${event.id}`)).body.placesLeft).toBe(1);
});

test('a payment can be continued after the app was killed', async ({ server, openApp }) => {
  const { student, event } = await createPaidScenario(server);
  await startPayment(openApp, { student, event });
  const page = await openApp(student, { link: `unfurl://events/${event.id}` });

  await pressButton(page, 'Continue payment');
  await pressButton(getPaymentPage(page), 'Pay €24');
  await expectHeading(page, 'You’re booked');
});

test('a payment after the hold shows its refund', async ({ server, openApp }) => {
  const { student, event } = await createPaidScenario(server);
  const page = await startPayment(openApp, { student, event });
  const { myBooking } = (await student.get(`/events/${event.id}`)).body;

  server.clock.advanceBy({ minutes: 15 });
  await payForBooking(myBooking);
  await server.runJobs();
  await expectHeading(page, 'Time ran out');
  await expect(page.getByRole('status').filter({ hasText: '€24 refunded' })).toBeVisible();
});
