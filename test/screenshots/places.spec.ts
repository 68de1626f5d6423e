import { test } from '../browser/support/fixtures.ts';
import { setAirplaneMode } from '../browser/support/phone.ts';
import {
  denyLocation,
  getHomeAreaField,
  openOnboardingPlaceSheet,
} from '../browser/support/placeSheet.ts';
import { loadTestPlaces } from '../support/places.ts';
import { captureScreen } from './captureScreen.ts';

test('Place sheet', async ({ server, openApp }) => {
  const page = await openOnboardingPlaceSheet(server, openApp);
  const searchField = page.getByRole('searchbox');

  await denyLocation(page);
  await page.getByRole('button', { name: 'Use my location' }).click();
  await page.getByText('Location is off for Unfurl').waitFor();
  await captureScreen(page, 'places-denied');

  await searchField.fill('ubud');
  await page.getByText('Places are still loading').waitFor();
  await captureScreen(page, 'places-error');

  await loadTestPlaces(server);
  await searchField.fill('nosara');
  await page.getByText('No places match').waitFor();
  await captureScreen(page, 'places-empty');

  await searchField.fill('po');
  await page.getByRole('radio', { name: 'Potsdam' }).waitFor();
  await captureScreen(page, 'places-suggestions');

  await page.getByRole('radio', { name: 'Potsdam' }).click();
  await getHomeAreaField(page).click();
  await page.getByRole('heading', { name: 'Recent' }).waitFor();
  await setAirplaneMode(page, true);
  await page.getByText('Connect to search for a place.').waitFor();
  await captureScreen(page, 'places-offline');
});
