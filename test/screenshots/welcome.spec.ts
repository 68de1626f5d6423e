import { expect, test } from '../browser/support/fixtures.ts';
import { requestCode } from '../browser/support/signIn.ts';
import { captureScreen } from './captureScreen.ts';

test('Welcome and Onboarding', async ({ server, openApp }) => {
  const page = await openApp();
  await captureScreen(page, 'welcome');

  const code = await requestCode(page, server, 'ana.lopez@example.com');
  await page.getByLabel('Six-digit code').fill('4821');
  await captureScreen(page, 'welcome-code');

  await page.getByLabel('Six-digit code').fill(code);
  await page.getByLabel('Your name').fill('Ana López');
  await page.getByRole('checkbox', { name: 'Vinyasa' }).click();
  await page.getByRole('checkbox', { name: 'Yin', exact: true }).click();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(2);
  await captureScreen(page, 'onboarding');
});
