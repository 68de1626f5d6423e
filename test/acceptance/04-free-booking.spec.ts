import { expect, test } from '../browser/support/fixtures.ts';
import { expectHeading, openCheckout, pressButton } from '../browser/support/payments.ts';
import { createEvent, createTeacher, createUser } from '../support/factories.ts';

test('Free booking', async ({ server, openApp }) => {
  const event = await createEvent(await createTeacher(server), { capacity: 2 });
  const student = await createUser(server);
  const page = await openCheckout(openApp, student, event);

  await pressButton(page, 'Confirm booking');
  await expectHeading(page, 'You’re booked');
  expect((await student.get(`/events/${event.id}`)).body.myBooking.status).toBe('confirmed');

  await pressButton(page, 'See my schedule');
  await expect(page.getByRole('tab', { name: 'Schedule', selected: true })).toBeVisible();
  await page.getByRole('button', { name: event.title }).first().click();
  await expect(page.getByText('1 place left').filter({ visible: true }).first()).toBeVisible();
});
