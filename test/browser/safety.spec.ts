import { createTeacher, createUser, followTeacher } from '../support/factories.ts';
import { getBody } from '../support/httpClient.ts';
import { blockUser, runModeration } from '../support/safety.ts';
import { openProfileRow, pressButton, pressDialogButton } from './support/account.ts';
import { expect, test } from './support/fixtures.ts';

async function openMessageMenu(server, openApp) {
  const teacher = await createTeacher(server);
  const student = await createUser(server);
  await followTeacher(student, teacher);
  const message = await getBody(
    teacher.post('/messages', { audience: 'followers', text: 'Buy my crystals' }),
  );
  const page = await openApp(student, { link: `unfurl://messages/${message.id}` });
  await pressButton(page, 'More options');
  return page;
}

test('a report reaches the operator', async ({ server, openApp }) => {
  const page = await openMessageMenu(server, openApp);

  await pressButton(page, 'Report this message');
  await page.getByRole('radio', { name: 'Spam or advertising' }).click();
  await page.getByLabel('Details').fill('Third time this week');
  await pressButton(page, 'Send report');

  await expect(page.getByText('Report sent')).toBeVisible();
  expect(await runModeration(server, 'reports')).toContain('Third time this week');
});

test('blocking a teacher empties Feed of their posts', async ({ server, openApp }) => {
  const page = await openMessageMenu(server, openApp);

  await pressButton(page, 'Block Mira Shah');
  await pressDialogButton(page, 'Block');
  await expect(page.getByText('Mira Shah is blocked')).toBeVisible();
  await pressButton(page, 'Back');

  await expect(page.getByText('Follow a teacher to fill your feed')).toBeVisible();
});

test('a blocked person can be unblocked from Profile', async ({ server, openApp }) => {
  const student = await createUser(server);
  await blockUser(student, await createTeacher(server));
  const page = await openApp(student);
  await openProfileRow(page, 'Blocked people');

  await pressButton(page, 'Unblock Mira Shah');
  await pressDialogButton(page, 'Unblock');

  await expect(page.getByText('You haven’t blocked anyone')).toBeVisible();
});
