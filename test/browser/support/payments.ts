import { expect } from '@playwright/test';

export function pressButton(scope, name) {
  return scope.getByRole('button', { name }).click();
}

export function expectHeading(page, name, options?) {
  return expect(page.getByRole('heading', { name })).toBeVisible(options);
}

/** Opens the event in the app and presses Reserve. */
export async function openCheckout(openApp, student, event) {
  const page = await openApp(student, { link: `unfurl://events/${event.id}` });
  await pressButton(page, /^Reserve/);
  await expectHeading(page, 'Checkout');
  return page;
}

export function getPaymentPage(page) {
  return page.frameLocator('iframe[title="Payment page"]');
}

export function getOnboardingPage(page) {
  return page.frameLocator('iframe[title="Payout set-up page"]');
}

/** Goes through Checkout until the provider's page has loaded. */
export async function startPayment(openApp, { student, event }) {
  const page = await openCheckout(openApp, student, event);
  await pressButton(page, /^Pay /);
  await expectHeading(getPaymentPage(page), event.title);
  return page;
}
