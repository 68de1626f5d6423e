import { openTab, setAirplaneMode, waitForStoredText } from '../browser/support/phone.ts';
import {
  expect,
  getButton,
  getEventItem,
  getOfflineBar,
  test,
} from '../browser/support/schedule.ts';
import { createEvent, followTeacher } from '../support/factories.ts';

test('Offline: cached bookings show with the Offline bar, and Reserve is disabled', async ({
  scenario,
  openApp,
}) => {
  await followTeacher(scenario.student, scenario.teacher);
  await createEvent(scenario.teacher, { title: 'Open class' });
  await scenario.bookEvent({ title: 'Booked class' });
  const page = await openApp(scenario.student);
  await expect(getEventItem(page, 'Open class')).toBeVisible();
  await waitForStoredText(page, '["schedule","upcoming"]');

  await setAirplaneMode(page, true);
  await openTab(page, 'Schedule');

  await expect(getEventItem(page, 'Booked class')).toBeVisible();
  await expect(getOfflineBar(page)).toBeVisible();

  await openTab(page, 'Feed');
  await getEventItem(page, 'Open class').click();
  await expect(getButton(page, 'Reserve')).toBeDisabled();
});
