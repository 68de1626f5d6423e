import { createEvent, createTeacher, createUser, reserveSeat } from '../support/factories.ts';
import { pressButton } from './support/account.ts';
import { expect, test } from './support/fixtures.ts';
import { openTab } from './support/phone.ts';

let page;

function getCheckInBox(name) {
  return page.getByRole('checkbox', { name: `Check in ${name}` });
}

test.beforeEach(async ({ server, openApp }) => {
  const teacher = await createTeacher(server);
  const event = await createEvent(teacher);
  for (const displayName of ['Ana López', 'Ben Okafor']) {
    await reserveSeat(await createUser(server, { displayName }), event);
  }
  page = await openApp(teacher);
  await openTab(page, 'Studio');
  await pressButton(page, 'Check people in');
});

test('a student found by search can be checked in', async () => {
  await page.getByRole('searchbox').fill('lopez');
  await expect(page.getByRole('checkbox')).toHaveCount(1);

  await getCheckInBox('Ana López').click();

  await expect(page.getByText('1 checked in')).toBeVisible();
  await expect(getCheckInBox('Ana López')).toBeChecked();
});

test('a check-in shows at once and is reverted when its request fails', async () => {
  const heldRoutes = [];
  await page.route('**/check-in', route => heldRoutes.push(route));

  await getCheckInBox('Ben Okafor').click();
  await expect(getCheckInBox('Ben Okafor')).toBeChecked();
  await expect.poll(() => heldRoutes.length).toBe(1);
  await heldRoutes[0].abort();

  await expect(page.getByText('We can’t reach Unfurl')).toBeVisible();
  await expect(getCheckInBox('Ben Okafor')).not.toBeChecked();
});
