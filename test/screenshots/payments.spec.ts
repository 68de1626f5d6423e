import { test } from '../browser/support/fixtures.ts';
import {
  expectHeading,
  getOnboardingPage,
  getPaymentPage,
  openCheckout,
  pressButton,
  startPayment,
} from '../browser/support/payments.ts';
import { createEvent, createTeacher, createUser, reserveSeat } from '../support/factories.ts';
import { createPaidScenario, createProviderRefund, reservePaidSeat } from '../support/payments.ts';
import { captureScreen } from './captureScreen.ts';

const LONG_TITLE = 'A slow weekend of restorative yoga, breathwork and sound for very tired people';

test('Checkout, payment page and confirmation', async ({ server, openApp }) => {
  const { student, event } = await createPaidScenario(server, { title: 'Sunrise vinyasa' });
  const page = await openCheckout(openApp, student, event);
  await captureScreen(page, 'checkout');

  await pressButton(page, 'Pay €24');
  await expectHeading(getPaymentPage(page), event.title);
  await captureScreen(page, 'payment-page');

  await pressButton(getPaymentPage(page), 'Pay €24');
  await expectHeading(page, 'You’re booked');
  await captureScreen(page, 'reserved');
});

test('Checkout with warnings', async ({ server, openApp }) => {
  const teacher = await createTeacher(server);
  const student = await createUser(server);
  const startAt = server.clock.getTimeAfter({ hours: 9 });
  await reserveSeat(student, await createEvent(teacher, { startAt }));
  const fields = { startAt, title: LONG_TITLE, mode: 'online', styles: ['restorative'] };
  const page = await openCheckout(openApp, student, await createEvent(teacher, fields));
  await page.getByText('This overlaps with your schedule').waitFor();
  await captureScreen(page, 'checkout-warnings');
});

test('Payments that do not confirm', async ({ server, openApp }) => {
  const page = await startPayment(openApp, await createPaidScenario(server));
  await pressButton(getPaymentPage(page), 'Fail the payment');
  await expectHeading(page, 'The payment didn’t go through');
  await captureScreen(page, 'payment-failed');

  await pressButton(page, 'Book again');
  await server.payments.failNextCall({ operation: 'createCheckout' });
  await pressButton(page, 'Pay €24');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'checkout-error');

  await pressButton(page, 'Pay €24');
  await getPaymentPage(page).getByRole('heading').waitFor();
  await server.payments.setFaults({ isDown: true });
  await pressButton(getPaymentPage(page), 'Pay €24');
  await expectHeading(page, 'Still waiting for your payment');
  await captureScreen(page, 'payment-waiting');

  server.clock.advanceBy({ minutes: 15 });
  await server.payments.setFaults({});
  await expectHeading(page, 'Time ran out');
  await captureScreen(page, 'payment-expired');
});

test('Payout states', async ({ server, openApp }) => {
  const page = await openApp(await createTeacher(server), { link: 'unfurl://payouts' });
  await expectHeading(page, 'Get paid for your events');
  await captureScreen(page, 'payouts-none');

  await pressButton(page, 'Connect payouts');
  await expectHeading(getOnboardingPage(page), 'Set up payouts');
  await captureScreen(page, 'payouts-onboarding');

  await pressButton(getOnboardingPage(page), 'Leave it in review');
  await expectHeading(page, 'Payouts are in review');
  await captureScreen(page, 'payouts-pending');

  await pressButton(page, 'Review my details');
  await pressButton(getOnboardingPage(page), 'Reject the account');
  await expectHeading(page, 'Payouts were not approved');
  await captureScreen(page, 'payouts-rejected');
});

test('Takings and open refunds', async ({ server, openApp }) => {
  const { teacher, event, student } = await createPaidScenario(server);
  for (const [days, priceMinor] of [
    [10, 48_000],
    [40, 124_000],
    [70, 36_000],
  ]) {
    const startAt = server.clock.getTimeAfter({ days });
    await reservePaidSeat(student, await createEvent(teacher, { startAt, priceMinor }));
  }
  await createProviderRefund(
    await createUser(server, { displayName: 'Ana López' }),
    event,
    'failed',
  );

  const page = await openApp(teacher, { link: 'unfurl://payouts' });
  await expectHeading(page, 'Open refunds');
  await captureScreen(page, 'payouts-refunds');

  await pressButton(page, 'Repaid another way');
  await captureScreen(page, 'payouts-repaid-dialog');

  await pressButton(page, 'Mark as repaid');
  await page.getByText('Open refunds').waitFor({ state: 'hidden' });
  await captureScreen(page, 'payouts-takings');
});
