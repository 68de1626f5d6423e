import { expect, test } from '../browser/support/fixtures.ts';
import { expectHeading, startPayment } from '../browser/support/payments.ts';
import { createPaidScenario } from '../support/payments.ts';

test('Payment expiry', async ({ server, openApp }) => {
  const { student, event } = await createPaidScenario(server, { capacity: 1 });
  const page = await startPayment(openApp, { student, event });
  expect((await student.get(`/events/${event.id}`)).body.placesLeft).toBe(0);

  server.clock.advanceBy({ minutes: 15 });
  await page.clock.fastForward('15:00');

  await expectHeading(page, 'Time ran out');
  expect((await student.get(`/events/${event.id}`)).body).toMatchObject({
    placesLeft: 1,
    myBooking: { status: 'failed' },
  });
});
