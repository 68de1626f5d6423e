import { createEvent, createTeacher, createUser } from '../support/factories.ts';
import { openProfileRow } from './support/account.ts';
import { expect, test } from './support/fixtures.ts';
import { signInByEmail } from './support/signIn.ts';

test('a teacher shares the address of their public page', async ({ server, openApp, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const teacher = await createTeacher(server);
  const page = await openApp(teacher);

  await openProfileRow(page, 'Share');

  await expect(page.getByRole('log')).toContainText(`${server.url}/share/teachers/${teacher.id}`);
});

test('a shared link opened while signed out leads through sign-in to the event', async ({
  server,
  openApp,
  page,
}) => {
  const event = await createEvent(await createTeacher(server), { title: 'Sunrise flow' });
  const { email } = await createUser(server);
  await page.goto(`${server.url}/share/events/${event.id}`);
  const link = await page.getByRole('link', { name: 'Open in Unfurl' }).getAttribute('href');

  await openApp(undefined, { link });
  await signInByEmail(page, server, email);

  await expect(page.getByRole('heading', { name: 'Sunrise flow' })).toBeVisible();
});
