import {
  createDraft,
  createEvent,
  createTeacher,
  createUser,
  reserveSeat,
} from '../support/factories.ts';
import { loadTestPlaces } from '../support/places.ts';
import { addPhoto, pressButton } from './support/account.ts';
import { expect, test } from './support/fixtures.ts';
import { openTab } from './support/phone.ts';
import {
  fillTextFields,
  getTextField,
  listOwnEvents,
  openNewEvent,
  openOwnEvent,
  pickDateOrTime,
  selectOption,
} from './support/studio.ts';

async function submitEditor(page, buttonName) {
  await pressButton(page, buttonName);
  await expect(page.getByRole('heading', { name: 'Manage event' })).toBeVisible();
}

test.describe('a new event', () => {
  let teacher;
  let page;

  test.beforeEach(async ({ server, openApp }) => {
    await loadTestPlaces(server);
    teacher = await createTeacher(server);
    await createEvent(teacher);
    page = await openApp(teacher);
    await openNewEvent(page);
  });

  test('shows each error and scrolls to the first', async () => {
    await fillTextFields(page, { Price: '1.400' });

    await pressButton(page, 'Publish');

    await expect(page.getByRole('alert')).toHaveText([
      /^Enter a title/,
      'Enter the address',
      /thousands or decimals/,
    ]);
    await expect(getTextField(page, 'Title')).toBeInViewport();
  });

  test('scrolls to an error that only the server can find', async () => {
    await pickDateOrTime(page, 'Start date', '2027-03-28');
    await pickDateOrTime(page, 'Start time', '02:30');
    await fillTextFields(page, { Price: '0', Address: 'Berlin', Title: 'Night yin' });

    await pressButton(page, 'Publish');

    await expect(page.getByText('02:30 does not exist')).toBeInViewport();
  });

  test('saves the pin that the teacher places for an approximate address', async () => {
    await fillTextFields(page, { Title: 'Park flow', Price: '0', Address: 'Parkweg 3, Potsdam' });
    await page.getByRole('radio', { name: 'Potsdam' }).click();
    await expect(page.getByText('We found Potsdam, Brandenburg, Germany, but not')).toBeVisible();

    await page.getByLabel('Map of the venue').click({ position: { x: 100, y: 40 } });
    await expect(page.getByText('Pin placed.')).toBeVisible();
    await submitEditor(page, 'Save draft');

    const [{ lat, lng }] = await listOwnEvents(teacher, 'draft');
    expect(lat).toBeGreaterThan(52.4);
    expect(lng).toBeLessThan(13.06);
  });

  test('follows the venue’s time zone but keeps a chosen currency', async () => {
    await selectOption(page, 'Currency', 'Swiss franc');

    await fillTextFields(page, { Address: 'Tokyo' });

    await expect(page.getByRole('button', { name: 'Time zone: Tokyo time' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Currency: Swiss franc' })).toBeVisible();
  });

  test('shows the pin of an address across the date line', async () => {
    await fillTextFields(page, { Address: 'Seattle' });
    await page.getByText('We found Seattle').waitFor();

    await fillTextFields(page, { Address: 'Ubud' });

    await page.getByText('We found Ubud').scrollIntoViewIfNeeded();
    await expect(page.getByRole('img', { name: 'the venue', exact: true })).toBeInViewport();
  });

  test('keeps the currency of a typed price when the venue changes', async () => {
    await expect(page.getByRole('button', { name: 'Currency: Euro' })).toBeVisible();

    await fillTextFields(page, { Price: '1400', Address: 'Tokyo' });

    await expect(page.getByRole('button', { name: 'Time zone: Tokyo time' })).toBeVisible();
    await expect(page.getByText('Students pay €1,400')).toBeVisible();
  });

  test('saves a remembered venue and a photo', async () => {
    await fillTextFields(page, { Title: 'Morning flow', Price: '0' });

    await page.getByRole('button', { name: 'Use Fern Studio' }).click();
    await addPhoto(page);
    await expect(page.getByRole('button', { name: 'Change photo' })).toBeVisible();
    await submitEditor(page, 'Save draft');

    expect(await listOwnEvents(teacher, 'draft')).toMatchObject([
      { address: 'Torstraße 1, Berlin', lat: 52.52, currency: 'EUR', imageUrl: expect.any(String) },
    ]);
  });

  test('closes without a question when only suggestions were applied', async () => {
    await expect(page.getByRole('button', { name: 'Currency: Euro' })).toBeVisible();

    await pressButton(page, 'Close');

    await expect(page.getByRole('heading', { name: 'Studio', exact: true })).toBeVisible();
  });
});

test('a duplicate is a new event one week later', async ({ server, openApp }) => {
  const teacher = await createTeacher(server);
  const { title } = await createEvent(teacher);
  const page = await openApp(teacher);
  await openTab(page, 'Studio');
  await openOwnEvent(page, title);

  await pressButton(page, 'Duplicate');
  await submitEditor(page, 'Publish');

  expect(await listOwnEvents(teacher, 'published')).toMatchObject([
    { title, startLocal: '2027-03-04T10:00' },
    { title, startLocal: '2027-03-11T10:00' },
  ]);
});

test('a draft series is published with all its dates', async ({ server, openApp }) => {
  const teacher = await createTeacher(server);
  const { title } = await createDraft(teacher, { repeatWeeklyUntil: '2027-03-18' });
  const page = await openApp(teacher);
  await openTab(page, 'Studio');
  await openTab(page, 'Drafts');
  await openOwnEvent(page, title);

  await pressButton(page, 'Edit and publish');
  await submitEditor(page, 'Publish');

  expect(await listOwnEvents(teacher, 'published')).toHaveLength(3);
});

test('a booked event says why its price is locked', async ({ server, openApp }) => {
  const teacher = await createTeacher(server);
  const event = await createEvent(teacher);
  await reserveSeat(await createUser(server), event);
  const page = await openApp(teacher);
  await openTab(page, 'Studio');
  await openOwnEvent(page, event.title);

  await pressButton(page, 'Edit event');

  await expect(getTextField(page, 'Price')).not.toBeEditable();
  await expect(page.getByText('fixed because people have booked')).toBeVisible();
});
