import { requestCode } from './signIn.ts';

export function getHomeAreaField(page) {
  return page.getByRole('button', { name: /^Home area:/ });
}

/** Signs up a new account and opens the place sheet of its onboarding screen. */
export async function openOnboardingPlaceSheet(server, openApp) {
  const page = await openApp();
  const code = await requestCode(page, server, 'ana@example.com');
  await page.getByLabel('Six-digit code').fill(code);
  await getHomeAreaField(page).click();
  return page;
}

/** Granting an empty list of permissions denies all the others. */
export function denyLocation(page) {
  return page.context().grantPermissions([]);
}
