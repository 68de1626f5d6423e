import { createEvent, createUser } from '../../support/factories.ts';
import { repeatBookingDaily } from '../../support/schedule.ts';
import {
  deliverLink,
  openTab,
  readStoredText,
  restartApp,
  setAirplaneMode,
  waitForStoredText,
} from '../support/phone.ts';
import {
  expect,
  getButton,
  getDayHeadings,
  getEventItem,
  getOfflineBar,
  test,
} from '../support/schedule.ts';
import { signInByEmail } from '../support/signIn.ts';

async function restartOffline(page, storedText) {
  await waitForStoredText(page, storedText);
  await setAirplaneMode(page, true);
  await restartApp(page);
  await openTab(page, 'Schedule');
}

function blockRequests(page, urlPrefix) {
  return page.route(
    url => url.href.startsWith(urlPrefix),
    route => route.abort(),
  );
}

test('a booking is readable after an offline cold start, though Schedule was never opened', async ({
  scenario,
  openApp,
}) => {
  const event = await createEvent(scenario.teacher, { mode: 'online' });
  const page = await openApp(scenario.student);
  await deliverLink(page, `unfurl://events/${event.id}`);
  await getButton(page, 'Reserve').click();
  await getButton(page, 'Confirm booking').click();

  await restartOffline(page, event.onlineUrl);
  await getEventItem(page, event.title).click();

  await expect(page.getByText(event.onlineUrl)).toBeVisible();
  await expect(getOfflineBar(page)).toBeVisible();
  await expect(getButton(page, 'Cancel booking')).toBeDisabled();
});

test('bookings beyond the first page are available offline', async ({
  server,
  scenario,
  openApp,
}) => {
  await repeatBookingDaily(server, await scenario.bookEvent({ timezone: 'UTC' }), 24);
  await scenario.bookEvent({ title: 'Last class', startAt: '2027-03-31T17:00Z' });
  const page = await openApp(scenario.student);

  await restartOffline(page, 'Last class');
  await page.getByRole('button', { name: 'show month' }).click();
  await getButton(page, 'Wednesday 31 March, has events').click();

  await expect(getEventItem(page, 'Last class')).toBeInViewport();
});

test('an unreachable server counts as offline, and Schedule recovers by itself', async ({
  server,
  scenario,
  openApp,
}) => {
  await scenario.bookEvent({ title: 'Cached class' });
  const page = await openApp(scenario.student);
  await waitForStoredText(page, 'Cached class');
  await blockRequests(page, server.url);
  await restartApp(page);
  await openTab(page, 'Schedule');
  await expect(getOfflineBar(page)).toBeVisible();
  await expect(getEventItem(page, 'Cached class')).toBeVisible();

  await scenario.bookEvent({ title: 'New class' });
  await page.unrouteAll();

  await expect(getEventItem(page, 'New class')).toBeVisible();
  await expect(getOfflineBar(page)).toBeHidden();
});

test('after a flight, the cached schedule follows the phone’s new time zone', async ({
  browser,
  server,
  scenario,
  openApp,
}) => {
  const event = await scenario.bookEvent({ mode: 'online', startAt: '2027-03-04T19:00Z' });
  const berlinPage = await openApp(scenario.student);
  await waitForStoredText(berlinPage, event.title);
  const storageState = await berlinPage.context().storageState();
  const page = await browser.newPage({ storageState, timezoneId: 'Asia/Tokyo' });
  await blockRequests(page, server.url);

  await openApp(undefined, { page });
  await openTab(page, 'Schedule');

  await expect(getDayHeadings(page)).toHaveText(['Friday 5 March']);
  await expect(getButton(page, 'Friday 5 March, has events, selected')).toBeVisible();
  await expect(getEventItem(page, event.title)).toContainText('5:00 (Thu 20:00 Berlin time)');
});

test('the next user of the phone sees none of the previous schedule', async ({
  server,
  scenario,
  openApp,
}) => {
  const event = await scenario.bookEvent();
  const page = await openApp(scenario.student);
  await waitForStoredText(page, event.title);
  await openTab(page, 'Profile');
  await getButton(page, 'Sign out').click();
  await getButton(page.getByRole('dialog'), 'Sign out').click();

  await blockRequests(page, `${server.url}/schedule`);
  await signInByEmail(page, server, (await createUser(server)).email);
  await openTab(page, 'Schedule');

  await expect(getButton(page, 'Try again')).toBeVisible();
  await expect(page.getByText(event.title)).toBeHidden();
  expect(await readStoredText(page)).not.toContain(event.title);
});
