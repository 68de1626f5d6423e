import { expect } from '@playwright/test';

export function readLatestCode(server, email) {
  return server.getMailsTo({ email }).at(-1).text.match(/\d{6}/)[0];
}

export async function submitEmail(page, email) {
  await page.getByLabel('E-mail address').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
}

/** Goes from Welcome to its code field, and returns the code that arrived over SMTP. */
export async function requestCode(page, server, email) {
  await submitEmail(page, email);
  await expect(page.getByLabel('Six-digit code')).toBeVisible();
  return readLatestCode(server, email);
}

export async function signInByEmail(page, server, email) {
  const code = await requestCode(page, server, email);
  await page.getByLabel('Six-digit code').fill(code);
}

export async function completeOnboarding(page, displayName) {
  await page.getByLabel('Your name').fill(displayName);
  await page.getByRole('button', { name: 'Continue' }).click();
}
