import { BERLIN, createUser } from '../support/factories.ts';
import { getBody } from '../support/httpClient.ts';
import { expect, test } from './support/fixtures.ts';
import { readStoredText, restartApp, setAirplaneMode, waitForStoredText } from './support/phone.ts';

test('a 401 returns to Welcome and removes the user from the phone', async ({
  server,
  openApp,
}) => {
  const user = await createUser(server);
  const page = await openApp(user);
  await waitForStoredText(page, user.email);
  await user.delete('/auth/session');
  await restartApp(page);

  await expect(page.getByRole('heading', { name: 'Welcome' })).toBeVisible();
  const storedText = await readStoredText(page);
  expect(storedText).not.toContain(user.id);
  expect(storedText).not.toContain(user.token);
});

test('a cold start in airplane mode keeps the session, and catches up afterwards', async ({
  server,
  openApp,
}) => {
  const user = await createUser(server);
  const page = await openApp(user);
  await waitForStoredText(page, user.email);
  await setAirplaneMode(page, true);
  await restartApp(page);
  await expect(page.getByRole('tab')).toHaveCount(4);

  const teacherProfile = {
    styles: ['yin'],
    primaryCity: 'Berlin',
    primaryLat: BERLIN.lat,
    primaryLng: BERLIN.lng,
  };
  await getBody(user.put('/me/teacher', teacherProfile));
  await setAirplaneMode(page, false);
  await expect(page.getByRole('tab', { name: 'Studio' })).toBeVisible();
});
