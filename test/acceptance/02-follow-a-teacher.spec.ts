import { clickButton, openDiscover } from '../browser/support/discover.ts';
import { expect, test } from '../browser/support/fixtures.ts';
import { openTab } from '../browser/support/phone.ts';
import { createEvent, createTeacher, createUser } from '../support/factories.ts';
import { getBody } from '../support/httpClient.ts';

test('Follow a teacher', async ({ server, openApp }) => {
  const teacher = await createTeacher(server, { displayName: 'Mira Shah' });
  await createEvent(teacher, { title: 'Slow flow' });
  const page = await openDiscover(openApp, await createUser(server));
  await clickButton(page, /^Mira Shah/);
  await expect(page.getByText('0 followers')).toBeVisible();

  await clickButton(page, 'Follow Mira Shah');

  await expect(page.getByText('1 follower', { exact: true })).toBeVisible();
  await clickButton(page, 'Back');
  await openTab(page, 'Feed');
  await expect(page.getByRole('heading', { name: 'Feed', exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Slow flow' })).toBeVisible();
  expect((await getBody(teacher.get('/me'))).teacher.followerCount).toBe(1);
});
