import { createUser } from '../support/factories.ts';
import { buildLogin, linkIdentity, signInWithProvider } from '../support/social.ts';
import { pressButton } from './support/account.ts';
import { expect, test as testWithoutProviders } from './support/fixtures.ts';
import { deliverLink } from './support/phone.ts';
import { readLatestCode } from './support/signIn.ts';
import { openProviderPage, signInAtProvider, test } from './support/social.ts';

async function createLinkedLogin(server) {
  const login = buildLogin({ email: (await createUser(server)).email });
  await linkIdentity(server, login);
  return login;
}

testWithoutProviders(
  'Welcome offers no provider unless one is configured',
  async ({ page, openApp }) => {
    await Promise.all([page.waitForResponse('**/config'), openApp()]);

    await expect(page.getByRole('button', { name: 'Continue with' })).toHaveCount(0);
  },
);

test('the first sign-in with a provider links it through an e-mail code', async ({
  server,
  openApp,
}) => {
  const login = buildLogin();
  const page = await openApp();

  await deliverLink(page, await signInAtProvider(await openProviderPage(page, 'Google'), login));
  await expect(page.getByLabel('E-mail address')).toHaveValue(login.email);
  await pressButton(page, 'Send code');
  await page.getByLabel('Six-digit code').waitFor();
  await page.getByLabel('Six-digit code').fill(readLatestCode(server, login.email));

  await expect(page.getByLabel('Your name')).toBeVisible();
  expect(await signInWithProvider(server, login)).toHaveProperty('token');
});

test('a linked identity signs in, also when the return link restarts the app', async ({
  server,
  openApp,
}) => {
  const login = await createLinkedLogin(server);
  const page = await openApp();

  const link = await signInAtProvider(await openProviderPage(page, 'Apple'), login);
  await openApp(undefined, { link });

  await expect(page.getByRole('tab', { name: 'Feed' })).toBeVisible();
});

test('a return link that arrives too late says to start again', async ({ server, openApp }) => {
  const page = await openApp();
  const link = await signInAtProvider(await openProviderPage(page, 'Google'), buildLogin());
  server.clock.advanceBy({ minutes: 5 });

  await deliverLink(page, link);

  await expect(page.getByRole('alert')).toContainText('This sign-in has expired');
});
