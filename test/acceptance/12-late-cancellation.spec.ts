import { expect, getButton, getEventItem, test } from '../browser/support/schedule.ts';

test('Late cancellation: 10 hours before the start, cancelling is hidden with an explanation', async ({
  server,
  scenario,
  openSchedule,
}) => {
  const event = await scenario.bookEvent({ startAt: server.clock.getTimeAfter({ hours: 10 }) });
  const page = await openSchedule(scenario.student);

  await getEventItem(page, event.title).click();

  await expect(getButton(page, 'Booked')).toBeVisible();
  await expect(page.getByText('Cancelling closes 24 hours before the start')).toBeVisible();
  await expect(getButton(page, 'Cancel booking')).toBeHidden();
});
