import { createEvent, createTeacher } from '../support/factories.ts';
import { loadTestPlaces } from '../support/places.ts';
import {
  applyFilter,
  clickButton,
  createBerlinStudent,
  expectEventTitles,
  getPointNorthOfBerlin,
  openDiscover,
  submitFilterSheet,
} from './support/discover.ts';
import { expect, test } from './support/fixtures.ts';

const MUNICH = { lat: 48.137, lng: 11.575 };

// The test clock is on Monday 1 March 2027.
const EVENTS = [
  { title: 'Monday flow', startAt: '2027-03-01T17:00:00Z', ...getPointNorthOfBerlin(8) },
  {
    title: 'Tuesday yin',
    startAt: '2027-03-02T17:00:00Z',
    styles: ['yin'],
    ...getPointNorthOfBerlin(3),
  },
  {
    title: 'Sunday workshop',
    startAt: '2027-03-07T17:00:00Z',
    styles: ['hatha'],
    type: 'workshop',
  },
  { title: 'Online flow', startAt: '2027-03-09T17:00:00Z', mode: 'online' },
  {
    title: 'Lake retreat',
    startAt: '2027-03-10T17:00:00Z',
    type: 'retreat',
    ...getPointNorthOfBerlin(60),
  },
  { title: 'Munich flow', startAt: '2027-03-11T17:00:00Z', ...MUNICH },
];
const BERLIN_TITLES = ['Monday flow', 'Tuesday yin', 'Sunday workshop', 'Online flow'];

test.beforeEach(async ({ server, openApp }) => {
  const teacher = await createTeacher(server);
  await Promise.all(EVENTS.map(fields => createEvent(teacher, fields)));
  await openDiscover(openApp, await createBerlinStudent(server));
});

test('a date preset limits the results to its days', async ({ page }) => {
  await applyFilter(page, 'Dates', 'This weekend');

  await expectEventTitles(page, ['Sunday workshop']);
});

test('a range from the calendar includes its last day', async ({ page }) => {
  await clickButton(page, 'Dates:');
  await page.getByRole('radio', { name: 'Choose dates' }).click();
  await clickButton(page, 'Tuesday 2 March');
  await clickButton(page, 'Sunday 7 March');
  await submitFilterSheet(page);

  await expect(page.getByRole('button', { name: 'Dates: 2–7 Mar' })).toBeVisible();
  await expectEventTitles(page, ['Tuesday yin', 'Sunday workshop']);
});

test('a smaller radius keeps online events', async ({ page }) => {
  await applyFilter(page, 'Distance', '5 km');

  await expectEventTitles(page, ['Tuesday yin', 'Sunday workshop', 'Online flow']);
});

test('two styles match the events of either', async ({ page }) => {
  await applyFilter(page, 'Style', 'Yin', 'Hatha');

  await expect(page.getByRole('button', { name: 'Style: Yin +1' })).toBeInViewport();
  await expectEventTitles(page, ['Tuesday yin', 'Sunday workshop']);
});

test('a style tile searches for its style', async ({ page }) => {
  await page.getByRole('button', { name: 'Yin', exact: true }).click();

  await expectEventTitles(page, ['Tuesday yin']);
});

test('online events can be excluded', async ({ page }) => {
  await page.getByRole('checkbox', { name: 'Include online' }).click();

  await expectEventTitles(page, ['Monday flow', 'Tuesday yin', 'Sunday workshop']);
});

test('sorting by nearest orders events by distance, online last', async ({ page }) => {
  await applyFilter(page, 'Sort by', 'Nearest');

  await expectEventTitles(page, ['Sunday workshop', 'Tuesday yin', 'Monday flow', 'Online flow']);
});

test('Clear all removes an event type filter and keeps the place', async ({ page }) => {
  await applyFilter(page, 'Event type', 'Workshop');
  await expectEventTitles(page, ['Sunday workshop']);

  await clickButton(page, 'Clear all');

  await expectEventTitles(page, BERLIN_TITLES);
});

test('closing the sheet discards its draft', async ({ page }) => {
  await clickButton(page, 'Filters');
  await page.getByRole('radio', { name: 'Today' }).click();
  await expect(page.getByRole('button', { name: 'Show 1 event' })).toBeVisible();

  await page.keyboard.press('Escape');
  await clickButton(page, 'Filters');

  await expect(page.getByRole('button', { name: 'Show 4 events' })).toBeVisible();
});

test('an empty search widens to the first radius with results', async ({ page }) => {
  await applyFilter(page, 'Event type', 'Retreat');
  await expect(page.getByText('No events match — widen filters')).toBeVisible();

  await clickButton(page, 'Search within 100 km');

  await expectEventTitles(page, ['Lake retreat']);
});

test('the device position becomes a named search centre', async ({ page, context, server }) => {
  await loadTestPlaces(server);
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: MUNICH.lat, longitude: MUNICH.lng });

  await clickButton(page, 'Place: Berlin');
  await clickButton(page, 'Use my location');

  await expect(page.getByRole('button', { name: 'Place: Munich' })).toBeVisible();
  await expectEventTitles(page, ['Online flow', 'Munich flow']);
});

test('a denied location permission leads to a typed place', async ({ page, server }) => {
  await loadTestPlaces(server);
  await clickButton(page, 'Place: Berlin');
  await clickButton(page, 'Use my location');
  await expect(page.getByText('Location is off for Unfurl')).toBeVisible();

  await page.keyboard.type('München');
  await page.getByRole('radio', { name: 'Munich' }).click();

  await expectEventTitles(page, ['Online flow', 'Munich flow']);
});
