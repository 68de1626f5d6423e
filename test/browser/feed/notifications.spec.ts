import { createTeacher, createUser } from '../../support/factories.ts';
import { createFollower, messageFollowers } from '../../support/messages.ts';
import { expect, test } from '../support/fixtures.ts';
import {
  getNotification,
  openTab,
  restartApp,
  setNotificationPermission,
} from '../support/phone.ts';
import { turnOnNotifications } from '../support/realtime.ts';

async function openSettings(page) {
  await openTab(page, 'Profile');
  await page.getByRole('button', { name: /^Notifications/ }).click();
}

test('a push that the closed app missed is shown at the next launch only', async ({
  server,
  openApp,
}) => {
  const teacher = await createTeacher(server);
  await messageFollowers(teacher);
  await server.runJobs();
  const page = await openApp(await createFollower(teacher));
  await turnOnNotifications(page);

  async function pushWhileClosed(text) {
    await page.goto('about:blank');
    await messageFollowers(teacher, text);
    await server.runJobs();
    await restartApp(page);
    await expect(getNotification(page, text)).toBeVisible();
  }

  await pushWhileClosed('First');
  await pushWhileClosed('Second');
  expect(await getNotification(page, 'First').count()).toBe(0);
});

test('a muted kind is saved on the server', async ({ server, openApp }) => {
  const user = await createUser(server);
  const page = await openApp(user);
  await openSettings(page);
  await page.getByRole('switch', { name: 'New events' }).click();

  await expect.poll(async () => (await user.get('/me/notifications')).body.newEvents).toBe(false);
});

test('a switch returns to its old position when saving fails', async ({ server, openApp }) => {
  const page = await openApp(await createUser(server));
  await openSettings(page);
  const toggle = page.getByRole('switch', { name: 'New events' });
  await expect(toggle).toBeChecked();
  await page.route('**/me/notifications', route => route.abort());
  await toggle.click();

  await expect(page.getByText('We can’t reach Unfurl')).toBeVisible();
  await expect(toggle).toBeChecked();
});

test('a denied permission shows a banner that opens the system settings', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await createUser(server));
  await setNotificationPermission(page, 'denied');
  await restartApp(page);
  await openSettings(page);

  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
});
