import { createEvent, createTeacher, createUser } from '../support/factories.ts';
import { waitForStableRender } from './support/accessibility.ts';
import {
  applyFilter,
  clickButton,
  createBerlinStudent,
  expectEventTitles,
  getEventRows,
  getPointNorthOfBerlin,
  getSearchField,
  openDiscover,
} from './support/discover.ts';
import { expect, test } from './support/fixtures.ts';
import { completeOnboarding, signInByEmail } from './support/signIn.ts';

async function createNumberedEvents(server, eventCount) {
  const teacher = await createTeacher(server);
  for (let number = 1; number <= eventCount; number++) {
    const startAt = server.clock.getTimeAfter({ days: number });
    await createEvent(teacher, { title: `Session ${number}`, startAt });
  }
}

async function scrollToRow(page, row) {
  await page.mouse.move(195, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 450);
    await expect(row).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
}

test('a new user finds a teacher, follows her and books a class', async ({ server, openApp }) => {
  const teacher = await createTeacher(server, { displayName: 'Lucía López' });
  await createEvent(teacher, { title: 'Candlelit yin' });
  const page = await openApp();
  await signInByEmail(page, server, 'ana@example.com');
  await completeOnboarding(page, 'Ana');

  await clickButton(page, 'Discover teachers');
  await getSearchField(page).fill('lopez');
  await clickButton(page, /^Lucía López/);
  await clickButton(page, 'Follow Lucía López');
  await clickButton(page, 'Candlelit yin');
  await clickButton(page, 'Reserve');
  await clickButton(page, 'Confirm booking');
  await expect(page.getByRole('heading', { name: 'You’re booked' })).toBeVisible();
  await clickButton(page, 'See my schedule');

  await expect(page.getByRole('heading', { name: 'Schedule', exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Candlelit yin' }).first()).toBeVisible();
});

test('Discover starts with teachers and events near the home area', async ({ server, openApp }) => {
  const teacher = await createTeacher(server, { styles: ['hatha', 'yin'] });
  await createEvent(teacher, { title: 'Near class' });
  await createEvent(teacher, { title: 'Far class', ...getPointNorthOfBerlin(60) });

  const page = await openDiscover(openApp, await createBerlinStudent(server, { styles: ['yin'] }));

  await expect(page.getByRole('button', { name: 'Mira Shah Teaches Yin nearby' })).toBeVisible();
  await expectEventTitles(page, ['Near class']);
});

test('a mistyped word finds teachers and events', async ({ server, openApp }) => {
  await createTeacher(server, { displayName: 'Ana Sunrise' });
  const teacher = await createTeacher(server);
  await createEvent(teacher, { title: 'Sunrise flow' });
  await createEvent(teacher, { title: 'Evening rest' });
  const page = await openDiscover(openApp, await createUser(server));

  await getSearchField(page).pressSequentially('sunrsie');

  await expectEventTitles(page, ['Sunrise flow']);
  await page.getByRole('tab', { name: 'Teachers · 1' }).click();
  await expect(page.getByRole('button', { name: /^Ana Sunrise.*0 followers/ })).toBeVisible();
});

test.describe('while a search is slow', () => {
  async function startSlowSearch(server, openApp) {
    const teacher = await createTeacher(server);
    await createEvent(teacher, {
      title: 'Sunrise flow',
      startAt: server.clock.getTimeAfter({ days: 1 }),
    });
    await createEvent(teacher, { title: 'Evening rest' });
    const page = await openDiscover(openApp, await createUser(server));
    await clickButton(page, 'See all events');
    await expect(getEventRows(page)).toHaveCount(2);

    const heldRoutes = [];
    await page.route(/\/events\?.*q=sunrise/, route => heldRoutes.push(route));
    await getSearchField(page).fill('sunrise');
    await expect.poll(() => heldRoutes.length).toBe(1);
    return { page, heldRoute: heldRoutes[0] };
  }

  test('the earlier results stay', async ({ server, openApp }) => {
    const { page } = await startSlowSearch(server, openApp);

    await expectEventTitles(page, ['Sunrise flow', 'Evening rest']);
  });

  test('its late response does not replace a newer one', async ({ server, openApp }) => {
    const { page, heldRoute } = await startSlowSearch(server, openApp);
    await getSearchField(page).fill('evening');
    await expectEventTitles(page, ['Evening rest']);

    await heldRoute.continue();
    await waitForStableRender(page);

    await expectEventTitles(page, ['Evening rest']);
  });
});

test('a search that led to a result is offered again', async ({ server, openApp }) => {
  await createTeacher(server);
  const page = await openDiscover(openApp, await createUser(server));
  await getSearchField(page).fill('shah');
  await clickButton(page, /^Mira Shah/);
  await clickButton(page, 'Back');
  await clickButton(page, 'End search');

  await getSearchField(page).focus();
  await page.getByRole('button', { name: 'shah', exact: true }).click();

  await expect(getSearchField(page)).toHaveValue('shah');
});

test('a failed search can be retried', async ({ server, openApp }) => {
  await createEvent(await createTeacher(server), { title: 'Slow flow' });
  const page = await openDiscover(openApp, await createUser(server));
  await page.route(/\/events\?.*q=slow/, route => route.fulfill({ status: 500 }), { times: 1 });
  await getSearchField(page).fill('slow');

  await clickButton(page, 'Try again');

  await expectEventTitles(page, ['Slow flow']);
});

test('filters and scroll position survive a visit to a result', async ({ server, openApp }) => {
  await createNumberedEvents(server, 40);
  const page = await openDiscover(openApp, await createUser(server));
  await applyFilter(page, 'Style', 'Vinyasa');
  const secondPageRow = page.getByRole('button', { name: 'Session 24' });
  await scrollToRow(page, secondPageRow);
  await secondPageRow.click({ trial: true });
  await waitForStableRender(page);
  const expectedBox = await secondPageRow.boundingBox();

  await secondPageRow.click();
  await expect(page.getByRole('heading', { name: 'Session 24' })).toBeVisible();
  await waitForStableRender(page);
  expect(await page.getByText(/^Session \d+$/).count(), 'mounted rows').toBeLessThan(20);
  await clickButton(page, 'Back');

  await expect(page.getByRole('button', { name: 'Style: Vinyasa' })).toBeVisible();
  await expect.poll(() => secondPageRow.boundingBox()).toEqual(expectedBox);
});
