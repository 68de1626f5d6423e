import { cancelEvent, patchEvent } from '../../support/schedule.ts';
import { getNotification, readReminders } from '../support/phone.ts';
import { advanceClocks, test as base, expect, getButton } from '../support/schedule.ts';

function expectTriggers(page, expected) {
  const readTriggers = async () => (await readReminders(page)).map(reminder => reminder.triggerAt);
  return expect.poll(readTriggers).toEqual(expected);
}

const test = base.extend({
  /** An event booked for 12:00Z, with notifications allowed and the settings screen open. */
  event: [
    async ({ scenario, openSchedule }, use) => {
      const event = await scenario.bookEvent({ startAt: '2027-03-01T12:00Z' });
      const page = await openSchedule(scenario.student);
      await getButton(page, 'Reminders and calendar').click();
      await getButton(page, 'Allow notifications').click();
      await expectTriggers(page, ['2027-03-01T11:00:00.000Z']);
      await use(event);
    },
    { auto: true },
  ],
});

test('changing the lead time moves the reminder', async ({ page }) => {
  await page.getByRole('radio', { name: '15 minutes' }).click();

  await expectTriggers(page, ['2027-03-01T11:45:00.000Z']);
});

test('turning reminders off removes them', async ({ page }) => {
  await page.getByRole('radio', { name: 'Off' }).click();

  await expectTriggers(page, []);
});

test('the reminder follows a moved event', async ({ page, scenario, event }) => {
  await patchEvent(scenario.teacher, event, {
    startAt: '2027-03-02T12:00Z',
    endAt: '2027-03-02T13:00Z',
  });

  await expectTriggers(page, ['2027-03-02T11:00:00.000Z']);
});

test('a cancellation removes the reminder', async ({ page, scenario, event }) => {
  await cancelEvent(scenario.teacher, event);

  await expectTriggers(page, []);
});

test('tapping a reminder opens its event', async ({ server, page, event }) => {
  await advanceClocks(server, page, { hours: 2 });

  await getNotification(page, 'Today, 13:00 · Fern Studio').click();

  await expect(page.getByRole('heading', { name: event.title })).toBeVisible();
});
