import { expect, test } from '../browser/support/fixtures.ts';
import {
  expectHeading,
  getPaymentPage,
  pressButton,
  startPayment,
} from '../browser/support/payments.ts';
import { createPaidScenario } from '../support/payments.ts';

test('Paid success', async ({ server, openApp }) => {
  const { student, event } = await createPaidScenario(server);
  const page = await startPayment(openApp, { student, event });

  await pressButton(getPaymentPage(page), 'Pay €24');

  await expectHeading(page, 'You’re booked', { timeout: 10_000 });
  await expect(page.getByText('€24 paid').filter({ visible: true })).toBeVisible();
  expect((await student.get(`/events/${event.id}`)).body.myBooking.status).toBe('confirmed');
});
