import { loadTestPlaces } from '../support/places.ts';
import { waitForStableRender } from './support/accessibility.ts';
import { expect, test } from './support/fixtures.ts';
import { setAirplaneMode } from './support/phone.ts';
import { denyLocation, getHomeAreaField, openOnboardingPlaceSheet } from './support/placeSheet.ts';

test('the device’s position is named after its city', async ({ server, openApp, context }) => {
  await loadTestPlaces(server);
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 37.76, longitude: -122.418 });
  const page = await openOnboardingPlaceSheet(server, openApp);

  await page.getByRole('button', { name: 'Use my location' }).click();
  await expect(getHomeAreaField(page)).toContainText('San Francisco');
});

test('a denied location permission leads to a typed place', async ({ server, openApp }) => {
  await loadTestPlaces(server);
  const page = await openOnboardingPlaceSheet(server, openApp);
  await denyLocation(page);

  await page.getByRole('button', { name: 'Use my location' }).click();
  await expect(page.getByText('Location is off for Unfurl')).toBeVisible();
  await expect(page.getByRole('searchbox')).toBeFocused();
  await page.keyboard.type('portland');
  await page.getByRole('radio', { name: /Maine, United States/ }).click();
  await expect(getHomeAreaField(page)).toContainText('Portland');
});

test('a slow response does not replace a newer one', async ({ server, openApp }) => {
  await loadTestPlaces(server);
  const page = await openOnboardingPlaceSheet(server, openApp);
  const heldRoutes = [];
  await page.route(/\/places\?q=lisbon/, route => heldRoutes.push(route));

  await page.getByRole('searchbox').fill('lisbon');
  await expect.poll(() => heldRoutes.length).toBe(1);
  await page.getByRole('searchbox').fill('ubud');
  await page.getByRole('radio', { name: /Ubud/ }).waitFor();
  await heldRoutes[0].fulfill({ response: await heldRoutes[0].fetch() });
  await waitForStableRender(page);
  await expect(page.getByRole('radio')).toHaveText([/Ubud/]);
});

test('a recent place can be chosen offline', async ({ server, openApp }) => {
  await loadTestPlaces(server);
  const page = await openOnboardingPlaceSheet(server, openApp);
  for (const name of ['Ubud', 'Potsdam']) {
    await page.getByRole('searchbox').fill(name);
    await page.getByRole('radio', { name }).click();
    await getHomeAreaField(page).click();
  }

  await setAirplaneMode(page, true);
  await page.getByText('Connect to search for a place.').waitFor();
  await page.getByRole('radio', { name: 'Ubud' }).click();
  await expect(getHomeAreaField(page)).toContainText('Ubud');
});

test('a search can be retried once places have loaded', async ({ server, openApp }) => {
  const page = await openOnboardingPlaceSheet(server, openApp);
  await page.getByRole('searchbox').fill('ubud');
  await page.getByText('Places are still loading').waitFor();

  await loadTestPlaces(server);
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByRole('radio', { name: 'Ubud' })).toBeVisible();
});
