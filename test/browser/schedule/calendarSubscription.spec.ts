import { expect, getButton, test } from '../support/schedule.ts';

async function readSharedLink(page) {
  await page.getByRole('button', { name: 'Share the link' }).click();
  return page.evaluate(() => navigator.clipboard.readText());
}

test.beforeEach(async ({ scenario, openSchedule }) => {
  await scenario.bookEvent({ title: 'Evening yin' });
  const page = await openSchedule(scenario.student);
  await getButton(page, 'Reminders and calendar').click();
  await getButton(page, 'Create my calendar link').click();
});

test('replacing the link moves the calendar to a new address', async ({ server, page }) => {
  const oldUrl = await readSharedLink(page);

  await getButton(page, 'Replace the link').click();
  await getButton(page, 'Replace link').click();
  await expect(page.getByText('Link replaced')).toBeVisible();

  const newUrl = await readSharedLink(page);
  expect((await server.anonymous.get(newUrl)).body).toContain('SUMMARY:Evening yin');
  expect((await server.anonymous.get(oldUrl)).status).toBe(404);
});

test('turning the link off revokes its address', async ({ server, page }) => {
  const url = await readSharedLink(page);
  expect((await server.anonymous.get(url)).status).toBe(200);

  await getButton(page, 'Turn off the link').click();
  await getButton(page, 'Turn off link').click();

  await expect(getButton(page, 'Create my calendar link')).toBeVisible();
  expect((await server.anonymous.get(url)).status).toBe(404);
});
