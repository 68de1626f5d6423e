import { createPaidScenario, reservePaidSeat } from '../support/payments.ts';
import { openProfileRow, pressButton, pressDialogButton } from './support/account.ts';
import { expect, test } from './support/fixtures.ts';

test('a refund blocks deletion until the student stops waiting for it', async ({
  server,
  openApp,
}) => {
  const { student, event } = await createPaidScenario(server);
  const booking = await reservePaidSeat(student, event);
  await student.delete(`/bookings/${booking.id}`);
  const page = await openApp(student);

  await openProfileRow(page, 'Delete account');
  await expect(page.getByRole('heading', { name: 'Refunds owed to you' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Delete my account' })).toBeDisabled();

  await pressButton(page, 'Stop waiting for this refund');
  await pressDialogButton(page, 'Stop waiting');
  await pressButton(page, 'Delete my account');
  await pressDialogButton(page, 'Delete for good');

  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Welcome' })).toBeVisible();
  expect((await student.get('/me')).status).toBe(401);
});

test('a blocker that was cleared is gone on returning from its event', async ({
  server,
  openApp,
}) => {
  const { student, event } = await createPaidScenario(server);
  const booking = await reservePaidSeat(student, event);
  const page = await openApp(student);
  await openProfileRow(page, 'Delete account');

  await page.getByRole('button', { name: event.title }).click();
  await student.delete(`/bookings/${booking.id}`);
  await server.runJobs();
  await pressButton(page, 'Back');

  await expect(page.getByRole('button', { name: 'Delete my account' })).toBeEnabled();
});

test('a blocker that appears during confirmation is listed', async ({ server, openApp }) => {
  const { student, event } = await createPaidScenario(server);
  const page = await openApp(student);
  await openProfileRow(page, 'Delete account');
  await pressButton(page, 'Delete my account');

  await reservePaidSeat(student, event);
  await pressDialogButton(page, 'Delete for good');

  await expect(page.getByRole('heading', { name: 'Paid bookings' })).toBeVisible();
});
