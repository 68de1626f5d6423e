import { pressButton, pressDialogButton } from '../browser/support/account.ts';
import { expect, test } from '../browser/support/fixtures.ts';
import { openTab } from '../browser/support/phone.ts';
import { openOwnEvent } from '../browser/support/studio.ts';
import { createUser } from '../support/factories.ts';
import { createPaidScenario, fetchBooking, reservePaidSeat } from '../support/payments.ts';

test('Event cancellation: both bookings are refunded and the attendees get a push', async ({
  server,
  openApp,
}) => {
  const { teacher, event, student: firstStudent } = await createPaidScenario(server);
  const attendees = [];
  for (const student of [firstStudent, await createUser(server)]) {
    attendees.push({ student, booking: await reservePaidSeat(student, event) });
  }
  const page = await openApp(teacher);
  await openTab(page, 'Studio');
  await openOwnEvent(page, event.title);

  await pressButton(page, 'Cancel event');
  await expect(page.getByRole('dialog')).toContainText(
    /affects 2 people.*refund 2 payments in full/,
  );
  await pressDialogButton(page, 'Cancel event');
  await expect(page.getByText('This event is cancelled')).toBeVisible();
  await server.runJobs();

  for (const { student, booking } of attendees) {
    expect(await fetchBooking(student, booking)).toMatchObject({ status: 'refunded' });
    expect(server.getPushesTo(student).map(push => push.title)).toContainEqual(
      expect.stringMatching(/cancelled/i),
    );
  }
  await pressButton(page, 'Registrations');
  await expect(page.getByText('Refunded', { exact: true })).toHaveCount(2);
});
