import { createSamplesIfMissing } from '../../dev/samples/createSamples.ts';
import { SAMPLE_STUDENT } from '../../dev/samples/people.ts';
import { createSampleSession } from '../../dev/samples/sampleLogins.ts';
import { SAMPLE_TIME_ZONE } from '../../dev/samples/venues.ts';
import {
  clickButton,
  getMapPins,
  getSearchField,
  openDiscover,
  panMap,
  submitFilterSheet,
} from '../browser/support/discover.ts';
import { expect, test } from '../browser/support/fixtures.ts';
import { deliverLink, openTab } from '../browser/support/phone.ts';
import { createTeacher, createUser } from '../support/factories.ts';
import { captureScreen } from './captureScreen.ts';

test.use({ timezoneId: SAMPLE_TIME_ZONE, locale: 'en-US' });

async function openSampleDiscover(server, openApp) {
  await createSamplesIfMissing(server.context);
  return openDiscover(openApp, await createSampleSession(server.context, SAMPLE_STUDENT));
}

function waitForButton(page, name) {
  return page.getByRole('button', { name }).first().waitFor();
}

test('Discover: browsing and search', async ({ server, openApp }) => {
  const page = await openSampleDiscover(server, openApp);
  await waitForButton(page, /^Follow /);
  await captureScreen(page, 'discover');

  await page.getByRole('button', { name: 'Vinyasa', exact: true }).click();
  await waitForButton(page, /\d km/);
  await page.getByRole('tab', { name: /Events · \d/ }).waitFor();
  await captureScreen(page, 'discover-events');

  await clickButton(page, 'End search');
  await getSearchField(page).fill('lopez');
  await getSearchField(page).press('Enter');
  await waitForButton(page, /ollow Lucía López/);
  await captureScreen(page, 'discover-search');

  await clickButton(page, 'Clear search');
  await waitForButton(page, /Morning Mysore/);
  await captureScreen(page, 'discover-recent');

  await page.getByRole('tab', { name: /Teachers/ }).click();
  await waitForButton(page, /ollow Mira Shah/);
  await captureScreen(page, 'discover-teachers');
});

test('Discover: map', async ({ server, openApp }) => {
  const page = await openSampleDiscover(server, openApp);
  await clickButton(page, 'Show map');
  await getMapPins(page).first().waitFor();
  await page.getByText('San Mateo').waitFor();
  await captureScreen(page, 'discover-map');

  await page
    .getByRole('button', { name: /^\d+ events, Vinyasa/ })
    .first()
    .click();
  await waitForButton(page, /\d:\d\d/);
  await panMap(page, 'ArrowDown');
  await waitForButton(page, 'Search this area');
  await captureScreen(page, 'discover-map-pin');

  await page
    .getByRole('button', { name: /\d:\d\d/ })
    .first()
    .click();
  const venueMap = page.getByRole('group', { name: 'Map of Fern Room' });
  await venueMap.scrollIntoViewIfNeeded();
  await venueMap.getByText('Mission District').waitFor();
  await captureScreen(page, 'discover-venue-map');
});

test('Discover: filters', async ({ server, openApp }) => {
  const page = await openSampleDiscover(server, openApp);
  await clickButton(page, 'Filters');
  await page.getByRole('radio', { name: '10 km' }).click();
  await captureScreen(page, 'discover-filters');

  await page.getByRole('checkbox', { name: 'Retreat' }).click();
  await submitFilterSheet(page);
  await waitForButton(page, /^Search (within|anywhere)/);
  await captureScreen(page, 'discover-no-match');

  await clickButton(page, 'Clear all');
  await clickButton(page, 'Dates:');
  await page.getByRole('radio', { name: 'Choose dates' }).click();
  await clickButton(page, /\b9 March/);
  await clickButton(page, /\b14 March/);
  await captureScreen(page, 'discover-dates');
});

test('Teacher profile and Following', async ({ server, openApp }) => {
  const page = await openSampleDiscover(server, openApp);
  await openTab(page, 'Profile');
  await clickButton(page, 'Following');
  await waitForButton(page, 'Unfollow Mira Shah');
  await captureScreen(page, 'following');

  await clickButton(page, /^Mira Shah/);
  await expect(page.getByRole('heading', { name: 'Mira Shah' })).toBeVisible();
  await captureScreen(page, 'teacher');

  await page.getByRole('tab', { name: 'Messages' }).click();
  await captureScreen(page, 'teacher-messages');
});

test('Teacher profile: empty states', async ({ server, openApp }) => {
  const teacher = await createTeacher(server, {
    displayName: 'Maximiliane Featherstonehaugh-Krishnamurti',
    bio: 'Back from a sabbatical soon. Until then, practise with me at https://example.com/videos.',
    styles: ['hatha', 'vinyasa', 'yin', 'ashtanga', 'kundalini', 'restorative', 'power', 'iyengar'],
  });
  const page = await openApp(await createUser(server), { link: `unfurl://teachers/${teacher.id}` });
  await expect(page.getByText('Nothing planned yet')).toBeVisible();
  await captureScreen(page, 'teacher-no-events');

  const formerTeacher = await createTeacher(server);
  await formerTeacher.delete('/me/teacher');
  await deliverLink(page, `unfurl://teachers/${formerTeacher.id}`);
  await waitForButton(page, 'Find another teacher');
  await captureScreen(page, 'teacher-inactive');
});
