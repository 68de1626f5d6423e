import { createUser } from '../support/factories.ts';
import { loadTestPlaces } from '../support/places.ts';
import { signInByEmail as createSessionByEmail } from '../support/signIn.ts';
import { expect, test } from './support/fixtures.ts';
import { setAirplaneMode } from './support/phone.ts';
import {
  completeOnboarding,
  readLatestCode,
  requestCode,
  signInByEmail,
  submitEmail,
} from './support/signIn.ts';

const EMAIL = 'ana@example.com';

test('a new user signs in with an e-mailed code, and Onboarding saves their details', async ({
  server,
  openApp,
}) => {
  const page = await openApp();
  await signInByEmail(page, server, EMAIL);
  await page.getByRole('checkbox', { name: 'Yin', exact: true }).click();
  await completeOnboarding(page, ' Ana López ');

  await expect(page.getByRole('tab', { name: 'Feed', selected: true })).toBeVisible();
  const { user } = await createSessionByEmail(server, EMAIL);
  expect(user).toMatchObject({ displayName: 'Ana López', styles: ['yin'] });
});

test('a returning user signs in with a code that is pasted with spaces', async ({
  server,
  openApp,
}) => {
  const user = await createUser(server);
  const page = await openApp();
  const code = await requestCode(page, server, user.email);
  await page.getByLabel('Six-digit code').fill(` ${code.slice(0, 3)} ${code.slice(3)} `);

  await expect(page.getByRole('tab', { name: 'Feed', selected: true })).toBeVisible();
});

test('a wrong code is refused and can be corrected', async ({ server, openApp }) => {
  const page = await openApp();
  const code = await requestCode(page, server, EMAIL);
  await page.getByLabel('Six-digit code').fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText('code');

  await page.getByLabel('Six-digit code').fill(code);
  await expect(page.getByLabel('Your name')).toBeVisible();
});

test('a new code can be requested after 30 seconds', async ({ server, openApp }) => {
  const page = await openApp();
  await requestCode(page, server, EMAIL);
  await expect(page.getByRole('button', { name: 'Resend in' })).toBeDisabled();

  await page.clock.fastForward(31_000);
  await page.getByRole('button', { name: 'Resend code' }).click();
  await expect(page.getByRole('button', { name: 'Resend in' })).toBeDisabled();
  expect(server.getMailsTo({ email: EMAIL })).toHaveLength(2);

  await page.getByLabel('Six-digit code').fill(readLatestCode(server, EMAIL));
  await expect(page.getByLabel('Your name')).toBeVisible();
});

test('a code request that fails offline says why and can be repeated', async ({ openApp }) => {
  const page = await openApp();
  await setAirplaneMode(page, true);
  await submitEmail(page, EMAIL);
  await expect(page.getByRole('alert')).toContainText('Check your connection');

  await setAirplaneMode(page, false);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByLabel('Six-digit code')).toBeVisible();
});

test('Onboarding saves a home area', async ({ server, openApp }) => {
  await loadTestPlaces(server);
  const page = await openApp(await createSessionByEmail(server, EMAIL));
  await page.getByRole('button', { name: 'Home area' }).click();
  await page.getByLabel('Town or neighbourhood').fill('potsd');
  await page.getByText('Potsdam', { exact: true }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await completeOnboarding(page, 'Ana');

  await expect(page.getByRole('tab', { name: 'Feed' })).toBeVisible();
  const { user } = await createSessionByEmail(server, EMAIL);
  expect(user).toMatchObject({ homeLat: 52.399, homeLng: 13.066 });
});
