import { expect, test } from '../browser/support/fixtures.ts';
import { completeOnboarding, signInByEmail } from '../browser/support/signIn.ts';

test('New user, empty feed', async ({ server, openApp }) => {
  const page = await openApp();
  await signInByEmail(page, server, 'ana@example.com');
  await completeOnboarding(page, 'Ana López');

  await expect(page.getByText('Follow a teacher to fill your feed')).toBeVisible();
  await page.getByRole('button', { name: 'Discover teachers' }).click();
  await expect(page.getByRole('tab', { name: 'Discover', selected: true })).toBeVisible();
});
