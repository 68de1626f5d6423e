import { expect } from '@playwright/test';
import { BERLIN, createUser } from '../../support/factories.ts';
import { openTab } from './phone.ts';

const KM_PER_DEGREE = 111.195;

export function getPointNorthOfBerlin(distanceKm) {
  return { lat: BERLIN.lat + distanceKm / KM_PER_DEGREE, lng: BERLIN.lng };
}

export function createBerlinStudent(server, fields = {}) {
  return createUser(server, {
    homeName: 'Berlin',
    homeLat: BERLIN.lat,
    homeLng: BERLIN.lng,
    ...fields,
  });
}

export async function openDiscover(openApp, user) {
  const page = await openApp(user);
  await openTab(page, 'Discover');
  return page;
}

export function clickButton(scope, name) {
  return scope.getByRole('button', { name }).click();
}

export function getSearchField(page) {
  return page.getByRole('searchbox', { name: 'Search teachers and events' });
}

/** Locates the visible rows of free events, which is what the factories create. */
export function getEventRows(page) {
  return page.getByRole('button', { name: /\d:\d\d.*Free/ });
}

/** FlashList recycles rows, so their order in the DOM is not their order on the screen. */
function readRowTextsTopToBottom(page) {
  return getEventRows(page).evaluateAll(rows =>
    rows
      .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
      .map(row => row.textContent),
  );
}

/** Expects exactly these events, in this order. */
export function expectEventTitles(page, titles) {
  return expect
    .poll(() => readRowTextsTopToBottom(page))
    .toEqual(titles.map(title => expect.stringContaining(title)));
}

export async function submitFilterSheet(page) {
  await clickButton(page.getByRole('dialog'), /^(Show|Apply|No matches) /);
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Opens the sheet of the chip for `filterTitle`, presses each option and applies the result. */
export async function applyFilter(page, filterTitle, ...optionLabels) {
  await clickButton(page, `${filterTitle}:`);
  for (const label of optionLabels) {
    await page.getByRole('dialog').getByText(label, { exact: true }).click();
  }
  await submitFilterSheet(page);
}

export function getMapPins(page) {
  return page.getByRole('group', { name: 'Map of events' }).getByRole('button');
}

/** Each arrow key moves the map by 80 pixels, with no inertia. */
export function panMap(page, arrowKey) {
  return page
    .getByRole('group', { name: 'Map of events' })
    .locator('[tabindex="0"]')
    .press(arrowKey);
}
