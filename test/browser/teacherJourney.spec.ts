import { readFile } from 'node:fs/promises';
import { createUser } from '../support/factories.ts';
import { loadTestPlaces } from '../support/places.ts';
import { pressButton, pressDialogButton } from './support/account.ts';
import { expect, test } from './support/fixtures.ts';
import { openTab } from './support/phone.ts';
import { completeOnboarding, signInByEmail } from './support/signIn.ts';
import { fillTextFields, pickDateOrTime } from './support/studio.ts';

test('a new teacher runs a weekly series from set-up to cancellation', async ({
  server,
  openApp,
  openSecondApp,
}) => {
  test.slow();
  await loadTestPlaces(server);
  const student = await createUser(server, { displayName: 'Jürgen Weiß' });
  const listPublicEvents = async () => (await student.get('/events')).body.items;
  const page = await openApp();

  await test.step('turn on teacher mode', async () => {
    await signInByEmail(page, server, 'mira@example.com');
    await completeOnboarding(page, 'Mira Shah');
    await openTab(page, 'Profile');
    await page.getByRole('switch', { name: 'Teacher mode' }).click();
    await page.getByRole('button', { name: 'Where you teach' }).click();
    await page.getByRole('dialog').getByRole('searchbox').fill('Berlin');
    await page.getByRole('radio', { name: 'Berlin' }).first().click();
    await page.getByRole('checkbox', { name: 'Hatha' }).click();
    await pressButton(page, 'Turn on teacher mode');
  });

  await test.step('publish four weekly dates', async () => {
    await pressButton(page, 'New event');
    await fillTextFields(page, {
      Title: 'Evening hatha',
      Address: 'Torstraße 1, Berlin',
      Price: '0',
    });
    await pickDateOrTime(page, 'Start date', '2027-03-16');
    await page.getByRole('switch', { name: 'Repeat weekly' }).click();
    await expect(page.getByText('Makes 4 dates, from Tue 16 Mar to Tue 6 Apr.')).toBeVisible();
    await pressButton(page, 'Publish');
    await expect(page.getByText('Weekly until Tue 6 Apr')).toBeVisible();
  });

  await test.step('a student books the first date', async () => {
    const [firstEvent] = await listPublicEvents();
    const studentPage = await openSecondApp(student, { link: `unfurl://events/${firstEvent.id}` });
    await pressButton(studentPage, 'Reserve');
    await pressButton(studentPage, 'Confirm booking');
    await expect(studentPage.getByRole('heading', { name: 'You’re booked' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Message attendees' })).toBeVisible();
  });

  await test.step('move every date by half an hour', async () => {
    await pressButton(page, 'Edit event');
    await pickDateOrTime(page, 'Start time', '18:30');
    await pressButton(page, 'Save changes');
    await page.getByRole('radio', { name: 'This and later' }).click();
    await expect(page.getByRole('dialog')).toContainText('This affects 1 person.');
    await pressDialogButton(page, 'Save and tell them');
    await expect(page.getByText('18:30 – 19:30')).toBeVisible();
    expect((await listPublicEvents()).map(event => event.startLocal)).toEqual([
      '2027-03-16T18:30',
      '2027-03-23T18:30',
      '2027-03-30T18:30',
      '2027-04-06T18:30',
    ]);
  });

  await test.step('export the registrations', async () => {
    await pressButton(page, 'Registrations');
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      pressButton(page, 'Export CSV'),
    ]);
    expect(await readFile(await download.path(), 'utf8')).toMatch(
      /^\uFEFF"Name",.*\r\n"Jürgen Weiß","Confirmed"/,
    );
    await pressButton(page, 'Back');
  });

  await test.step('cancel every date with a note', async () => {
    await pressButton(page, 'Cancel event');
    await page.getByRole('radio', { name: 'This and later' }).click();
    await fillTextFields(page, { 'Note (optional)': 'The studio is closed for repairs.' });
    await pressDialogButton(page, 'Cancel 4 dates');
    await expect(page.getByText('This event is cancelled')).toBeVisible();
    await server.runJobs();
    expect(await listPublicEvents()).toEqual([]);
    expect(server.getMailsTo(student).map(mail => mail.text)).toContainEqual(
      expect.stringContaining('The studio is closed for repairs.'),
    );
  });
});
