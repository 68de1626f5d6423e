import { pressButton, pressDialogButton } from '../browser/support/account.ts';
import { expect, test } from '../browser/support/fixtures.ts';
import { fillTextFields, listOwnEvents, openNewEvent } from '../browser/support/studio.ts';
import { createTeacher } from '../support/factories.ts';

test('Publish without payouts: a paid event is blocked with a prompt to Connect payouts', async ({
  server,
  openApp,
}) => {
  const teacher = await createTeacher(server);
  const page = await openApp(teacher);
  await openNewEvent(page);
  await page.getByRole('tab', { name: 'Online' }).click();
  await fillTextFields(page, {
    Title: 'Slow flow',
    'Link to join': 'meet.example.com/mira',
    Price: '12,50',
  });

  await pressButton(page, 'Publish');

  await expect(page.getByRole('dialog')).toContainText('Your event is saved as a draft.');
  expect(await listOwnEvents(teacher, 'published')).toEqual([]);
  expect(await listOwnEvents(teacher, 'draft')).toMatchObject([
    { title: 'Slow flow', priceMinor: 1250 },
  ]);
  await pressDialogButton(page, 'Connect payouts');
  await expect(page.getByRole('heading', { name: 'Payouts', exact: true })).toBeVisible();
});
