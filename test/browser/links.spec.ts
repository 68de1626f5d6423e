import { createEvent, createTeacher, createUser } from '../support/factories.ts';
import { expect, test } from './support/fixtures.ts';
import { deliverLink } from './support/phone.ts';
import { completeOnboarding, signInByEmail } from './support/signIn.ts';

async function createEventLink(server) {
  const event = await createEvent(await createTeacher(server));
  return `unfurl://events/${event.id}`;
}

async function expectOneScreenAboveTabs(page) {
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByRole('tab', { name: 'Feed', selected: true })).toBeVisible();
}

test('a link that launches the app opens above the tabs', async ({ server, openApp }) => {
  const page = await openApp(await createUser(server), { link: await createEventLink(server) });

  await expectOneScreenAboveTabs(page);
});

test('a link opened while signed out waits for sign-in and Onboarding', async ({
  server,
  openApp,
}) => {
  const page = await openApp(undefined, { link: await createEventLink(server) });
  await signInByEmail(page, server, 'ana@example.com');
  await completeOnboarding(page, 'Ana');

  await expectOneScreenAboveTabs(page);
});

test('a link to the screen that is already open adds no second copy', async ({
  server,
  openApp,
}) => {
  const link = await createEventLink(server);
  const page = await openApp(await createUser(server));
  await deliverLink(page, link);
  await expect(page.getByRole('tab', { name: 'Feed' })).toBeHidden();
  await deliverLink(page, link);

  await expectOneScreenAboveTabs(page);
});
