import { createSolidImage, createTeacher } from '../../support/factories.ts';
import { messageFollowers } from '../../support/messages.ts';
import { test as base, expect } from '../support/fixtures.ts';

const test = base.extend({
  composer: async ({ server, openApp }, use) => {
    const teacher = await createTeacher(server);
    const page = await openApp(teacher);
    await page.getByRole('button', { name: 'Write a message' }).click();
    await use({
      textField: page.getByRole('textbox', { name: 'Message' }),
      sendButton: page.getByRole('button', { name: 'Send to followers' }),
      listMessages: async () => (await teacher.get('/messages')).body.items,
    });
  },
});

test('a message is sent with its photo', async ({ page, composer }) => {
  await composer.textField.fill('The new timetable');
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add photo' }).click();
  const buffer = await createSolidImage(60, 80).jpeg().toBuffer();
  await (await fileChooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
  await page.getByRole('button', { name: 'Change photo' }).waitFor();
  await composer.sendButton.click();

  await expect(page.getByText('Message sent')).toBeVisible();
  expect(await composer.listMessages()).toMatchObject([
    { imageUrl: expect.stringContaining('/photos/') },
  ]);
});

test('sending again after a lost response posts once', async ({ page, composer }) => {
  await composer.textField.fill('Only once');
  await page.route('**/messages', route => route.fetch().then(() => route.abort()), { times: 1 });
  await composer.sendButton.click();
  await expect(page.getByRole('alert')).toContainText('We can’t reach Unfurl');
  await expect(composer.textField).toHaveValue('Only once');
  await composer.sendButton.click();

  await expect(page.getByText('Message sent')).toBeVisible();
  expect(await composer.listMessages()).toHaveLength(1);
});

test('an author deletes a message from its detail', async ({ server, openApp }) => {
  const teacher = await createTeacher(server);
  const message = await messageFollowers(teacher);
  const page = await openApp(teacher, { link: `unfurl://messages/${message.id}` });
  await page.getByRole('button', { name: 'Delete' }).click();
  await page.getByRole('button', { name: 'Delete message' }).click();

  await expect(page.getByRole('heading', { name: 'Feed', exact: true })).toBeVisible();
  expect((await teacher.get(`/messages/${message.id}`)).status).toBe(404);
});
