import { pressButton, pressDialogButton } from '../browser/support/account.ts';
import { expect, test } from '../browser/support/fixtures.ts';
import { openTab } from '../browser/support/phone.ts';
import { fillTextFields, openOwnEvent, pickDateOrTime } from '../browser/support/studio.ts';
import {
  createDraft,
  createEvent,
  createTeacher,
  createUser,
  followTeacher,
  reserveSeat,
} from '../support/factories.ts';
import { activatePayouts, createProviderRefund, reservePaidSeat } from '../support/payments.ts';
import { loadTestPlaces } from '../support/places.ts';
import { captureScreen } from './captureScreen.ts';

const STUDENT_NAMES = [
  'Ana López',
  'Jürgen Weiß',
  'Priya Raman',
  'Ben Okafor',
  'Sofia Lindqvist',
  'Yuki Tanaka',
  'Noor Haddad',
];

function scrollToHeading(page, name) {
  return page.getByRole('heading', { name, exact: true }).evaluate(heading => {
    heading.style.scrollMarginTop = '16px';
    heading.scrollIntoView();
  });
}

async function createTimetable(server) {
  await loadTestPlaces(server);
  const teacher = await createTeacher(server);
  await activatePayouts(teacher);
  const event = await createEvent(teacher, {
    title: 'Slow flow after work',
    startAt: '2027-03-02T18:30',
    endAt: '2027-03-02T19:45',
    repeatWeeklyUntil: '2027-03-23',
    capacity: 12,
    priceMinor: 1800,
  });
  await createEvent(teacher, {
    title: 'Yin by candlelight',
    styles: ['yin'],
    mode: 'online',
    startAt: '2027-03-04T20:00',
    endAt: '2027-03-04T21:00',
    capacity: 40,
  });
  await createDraft(teacher, {
    title: 'Spring weekend by the lake: rest, breath and long walks in the Brandenburg woods',
    type: 'retreat',
    styles: ['restorative'],
    startAt: '2027-05-07T16:00',
    endAt: '2027-05-09T14:00',
    priceMinor: 34000,
  });
  for (const displayName of STUDENT_NAMES) {
    const student = await createUser(server, { displayName });
    await followTeacher(student, teacher);
    await reservePaidSeat(student, event);
  }
  await teacher.post('/messages', { audience: 'followers', text: 'The March dates are up.' });
  return { teacher, event };
}

test('Studio, Followers and Registrations', async ({ server, openApp }) => {
  const { teacher, event } = await createTimetable(server);
  const page = await openApp(teacher);
  await openTab(page, 'Studio');
  await expect(page.getByRole('button', { name: 'Check people in' })).toBeVisible();
  await captureScreen(page, 'studio');

  await pressButton(page, '7 Followers');
  await expect(page.getByText('Noor Haddad')).toBeVisible();
  await captureScreen(page, 'followers');
  await pressButton(page, 'Back');

  await scrollToHeading(page, 'My events');
  await captureScreen(page, 'studio-events');

  await reserveSeat(await createUser(server, { displayName: 'Tom Becker' }), event);
  await createProviderRefund(
    await createUser(server, { displayName: 'Lea Martin' }),
    event,
    'failed',
  );
  await pressButton(page, 'Check people in');
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(1).click();
  await expect(page.getByText('2 checked in')).toBeVisible();
  await captureScreen(page, 'registrations');
});

test('Managing an event', async ({ server, openApp }) => {
  const { teacher, event } = await createTimetable(server);
  const page = await openApp(teacher);
  await openTab(page, 'Studio');
  await openTab(page, 'Drafts');
  await openOwnEvent(page, 'Spring weekend');
  await captureScreen(page, 'manage-draft');

  await pressButton(page, 'Delete draft');
  await pressDialogButton(page, 'Delete draft');
  await expect(page.getByText('No drafts')).toBeVisible();
  await captureScreen(page, 'studio-no-drafts');

  await openOwnEvent(page, event.title);
  await expect(page.getByText('Weekly until')).toBeVisible();
  await captureScreen(page, 'manage-event');

  await pressButton(page, 'Cancel event');
  await expect(page.getByText('This affects 7 people.')).toBeVisible();
  await captureScreen(page, 'manage-cancel');
  await pressDialogButton(page, 'Keep it');

  await pressButton(page, 'Edit event');
  await pickDateOrTime(page, 'Start time', '19:00');
  await scrollToHeading(page, 'Booking');
  await captureScreen(page, 'editor-locked');

  await pressButton(page, 'Save changes');
  await expect(page.getByText('This affects 7 people.')).toBeVisible();
  await captureScreen(page, 'editor-move');
});

test('Previewing an event', async ({ server, openApp }) => {
  const teacher = await createTeacher(server);
  const event = await createEvent(teacher, {
    title: 'Yin in my living room',
    styles: ['yin'],
    venueName: 'My home',
    addressPrivate: true,
  });
  const page = await openApp(teacher);
  await openTab(page, 'Studio');
  await openOwnEvent(page, event.title);
  await pressButton(page, 'Preview as a student');
  await expect(page.getByText('Address shown after booking')).toBeVisible();
  await captureScreen(page, 'event-preview');

  await scrollToHeading(page, 'Getting there');
  await captureScreen(page, 'event-preview-venue');
});

test('A first event', async ({ server, openApp }) => {
  await loadTestPlaces(server);
  const page = await openApp(await createTeacher(server));
  await openTab(page, 'Studio');
  await expect(page.getByText('Your studio is ready')).toBeVisible();
  await captureScreen(page, 'studio-empty');

  await pressButton(page, 'New event');
  await fillTextFields(page, { Title: 'Slow flow after work' });
  await captureScreen(page, 'editor');

  await fillTextFields(page, {
    Price: '18',
    'Venue name': 'Fern Studio',
    Address: 'Oranienstraße 25, Kreuzberg',
  });
  await expect(page.getByText('but not the building')).toBeVisible();
  await scrollToHeading(page, 'Where');
  await captureScreen(page, 'editor-venue');

  await page.getByRole('switch', { name: 'Repeat weekly' }).click();
  await scrollToHeading(page, 'When');
  await captureScreen(page, 'editor-times');

  await page.getByRole('button', { name: 'Repeat until' }).click();
  await captureScreen(page, 'editor-repeat');
  await pressDialogButton(page, 'Done');

  await pressButton(page, 'Publish');
  await expect(page.getByText('Connect payouts first')).toBeVisible();
  await captureScreen(page, 'editor-payouts');
});
