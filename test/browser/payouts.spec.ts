import { createTeacher } from '../support/factories.ts';
import { createPaidScenario, createProviderRefund } from '../support/payments.ts';
import { expect, test } from './support/fixtures.ts';
import { expectHeading, getOnboardingPage, pressButton } from './support/payments.ts';

const PAYOUTS_LINK = { link: 'unfurl://payouts' };

async function openFailedRefund(server, openApp) {
  const { teacher, student, event } = await createPaidScenario(server);
  await createProviderRefund(student, event, 'failed');
  const page = await openApp(teacher, PAYOUTS_LINK);
  const readRefund = async () => (await student.get(`/events/${event.id}`)).body.myBooking.refund;
  return { page, readRefund };
}

function setAppVisibility(page, visibilityState) {
  return page.evaluate(value => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

test('a teacher connects payouts in the web view', async ({ server, openApp }) => {
  const teacher = await createTeacher(server);
  const page = await openApp(teacher, PAYOUTS_LINK);
  await pressButton(page, 'Country');
  await page.getByText('Austria').click();
  await pressButton(page, 'Connect payouts');
  await pressButton(getOnboardingPage(page), 'Approve the account');

  await expectHeading(page, 'Payouts are active');
  expect((await teacher.get('/me/payouts')).body.country).toBe('AT');
});

test('onboarding in the system browser shows on return to the app', async ({ server, openApp }) => {
  server.payments.provider.onboardingOpensIn = 'browser';
  const page = await openApp(await createTeacher(server), PAYOUTS_LINK);
  const browserPagePromise = page.waitForEvent('popup');
  await pressButton(page, 'Connect payouts');
  const browserPage = await browserPagePromise;
  await setAppVisibility(page, 'hidden');

  await pressButton(browserPage, 'Approve the account');
  await expectHeading(browserPage, 'Continue in the app');
  await browserPage.close();
  await setAppVisibility(page, 'visible');
  await expectHeading(page, 'Payouts are active');
});

test('a teacher sends a failed refund again', async ({ server, openApp }) => {
  const { page, readRefund } = await openFailedRefund(server, openApp);
  await pressButton(page, 'Send again');
  await expect(page.getByRole('heading', { name: 'Open refunds' })).toBeHidden();
  expect((await readRefund()).status).toBe('succeeded');
});

test('a teacher records a refund as repaid another way', async ({ server, openApp }) => {
  const { page, readRefund } = await openFailedRefund(server, openApp);
  await pressButton(page, 'Repaid another way');
  await pressButton(page, 'Mark as repaid');
  await expect(page.getByText('Open refunds')).toBeHidden();
  expect((await readRefund()).status).toBe('repaid');
});

test.describe('without a card processor', () => {
  test.use({ serverOptions: { adapters: { paymentProvider: null } } });

  test('Payouts says that payments are not set up', async ({ server, openApp }) => {
    const page = await openApp(await createTeacher(server), PAYOUTS_LINK);
    await expect(page.getByText('Payments are not set up on this server.')).toBeVisible();
  });
});
