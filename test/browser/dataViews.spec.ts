import { createEvent, createTeacher, createUser, followTeacher } from '../support/factories.ts';
import { waitForStableRender } from './support/accessibility.ts';
import { expect, test } from './support/fixtures.ts';
import { deliverLink, openTab } from './support/phone.ts';

/** Creates a student whose Feed lists the events "Flow 1" to "Flow `eventCount`". */
async function createFeed(server, eventCount = 1) {
  const teacher = await createTeacher(server);
  const student = await createUser(server);
  await followTeacher(student, teacher);
  const events = [];
  for (let number = 1; number <= eventCount; number++) {
    events.push(await createEvent(teacher, { title: `Flow ${number}` }));
  }
  return { student, events };
}

test('a slow request shows a skeleton, then times out with a retry button', async ({
  server,
  page,
  openApp,
}) => {
  const { student } = await createFeed(server);
  await page.route(`${server.url}/feed*`, () => {});
  await openApp(student);
  await expect(page.getByRole('progressbar', { name: 'Loading' }).first()).toBeVisible();

  // Feed refetches when its socket connects, which can restart the request's timer once.
  await expect(async () => {
    await page.clock.fastForward(15_000);
    await expect(page.getByText('That took too long')).toBeVisible({ timeout: 1_000 });
  }).toPass();

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText('Flow 1')).toBeVisible();
});

test('a proxy that cannot reach the server shows the Offline bar until it recovers', async ({
  server,
  openApp,
}) => {
  const page = await openApp((await createFeed(server)).student);
  const offlineBar = page.getByRole('status').filter({ hasText: 'Offline' });
  await expect(page.getByText('Flow 1')).toBeVisible();

  await page.route(`${server.url}/**`, route => route.fulfill({ status: 502 }));
  await openTab(page, 'Feed');
  await expect(offlineBar).toContainText('Updated just now');
  await expect(page.getByText('Flow 1')).toBeVisible();

  await page.unrouteAll();
  await expect(offlineBar).toBeHidden();
});

test('a list that another screen covers keeps the same rows mounted', async ({
  server,
  openApp,
}) => {
  const { student, events } = await createFeed(server, 20);
  const page = await openApp(student);
  const titles = page.getByText(/^Flow \d+$/);
  await titles.first().hover();
  await page.mouse.wheel(0, 2_000);
  await waitForStableRender(page);
  const mountedTitles = await titles.allTextContents();
  expect(mountedTitles.length).toBeLessThan(events.length);

  await deliverLink(page, `unfurl://events/${events[0].id}`);
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(titles).toHaveText(mountedTitles);
});
