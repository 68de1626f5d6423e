import sharp from 'sharp';
import { expect, test } from '../browser/support/fixtures.ts';
import {
  openTab,
  restartApp,
  setAirplaneMode,
  setNotificationPermission,
} from '../browser/support/phone.ts';
import {
  buildPhotoForm,
  createEvent,
  createTeacher,
  createUser,
  followTeacher,
  reserveSeat,
} from '../support/factories.ts';
import { getBody } from '../support/httpClient.ts';
import { createFollower, messageAttendees, messageFollowers } from '../support/messages.ts';
import { captureScreen } from './captureScreen.ts';

const SUNRISE_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="700">
  <rect width="900" height="700" fill="#F9D9B4"/><circle cx="450" cy="380" r="130" fill="#F08A4B"/>
  <path d="M0 440Q220 300 470 450T900 400V700H0Z" fill="#7FA98C"/>
  <path d="M0 570Q300 460 560 560T900 540V700H0Z" fill="#3F7560"/></svg>`;

async function createPosts(server) {
  const teacher = await createTeacher(server);
  const student = await createFollower(teacher);
  const otherTeacher = await createTeacher(server, { displayName: 'Jonas Lindqvist' });
  await followTeacher(student, otherTeacher);
  await followTeacher(otherTeacher, teacher);

  const jpeg = await sharp(Buffer.from(SUNRISE_SVG)).jpeg().toBuffer();
  const { url: imageUrl } = await getBody(teacher.post('/photos', buildPhotoForm(jpeg)));
  await messageFollowers(
    teacher,
    'This was the view from the mat on the last morning of our retreat. Thank you all for coming.\n\nThis week, try one slow breath before you pick up your phone. That counts as practice. There is more at https://example.com/one-breath.',
    { imageUrl },
  );
  server.clock.advanceBy({ hours: 3 });
  const workshop = await createEvent(teacher, {
    title: 'Finding steadiness upside down: an afternoon of inversions for careful beginners',
    type: 'workshop',
  });
  await reserveSeat(student, workshop);
  server.clock.advanceBy({ hours: 1 });
  await createEvent(otherTeacher, {
    title: 'Candlelit yin',
    styles: ['yin'],
    capacity: 3,
    startAt: '2027-03-02T19:30',
    endAt: '2027-03-02T20:45',
    repeatWeeklyUntil: '2027-03-23',
  });
  server.clock.advanceBy({ hours: 1 });
  await messageAttendees(
    teacher,
    workshop,
    'We are in the garden room on Thursday. Bring a strap if you have one.',
  );
  server.clock.advanceBy({ minutes: 20 });
  return { teacher, student };
}

test('Feed and Message', async ({ server, openApp }) => {
  const { teacher, student } = await createPosts(server);
  const page = await openApp(student);
  await page.getByText('Candlelit yin').waitFor();
  await captureScreen(page, 'feed-permission');

  await page.getByRole('button', { name: 'Not now' }).click();
  await captureScreen(page, 'feed');

  await page.getByText('garden room').click();
  await captureScreen(page, 'message-to-attendees');
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByText('Candlelit yin').hover();
  await page.mouse.wheel(0, 2000);
  await messageFollowers(teacher);
  await page.getByRole('button', { name: 'New posts' }).waitFor();
  await captureScreen(page, 'feed-new-posts');

  await page.getByText('view from the mat').click();
  await captureScreen(page, 'message');
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: 'New posts' }).click();
  await page.getByText('Breathe out').waitFor();
  await setAirplaneMode(page, true);
  await captureScreen(page, 'feed-offline');
});

test('Feed without posts', async ({ server, page, openApp }) => {
  const pendingRoutes = [];
  await page.route('**/feed', route => pendingRoutes.push(route));
  await openApp(await createUser(server));
  await captureScreen(page, 'feed-loading');

  await Promise.all(pendingRoutes.map(route => route.abort()));
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await captureScreen(page, 'feed-error');

  await page.unroute('**/feed');
  await page.getByRole('button', { name: 'Try again' }).click();
  await page.getByRole('button', { name: 'Discover teachers' }).waitFor();
  await captureScreen(page, 'feed-empty');
});

test('Composer', async ({ server, openApp }) => {
  const { teacher } = await createPosts(server);
  await createEvent(teacher, { styles: ['hatha'], repeatWeeklyUntil: '2027-03-20' });
  const page = await openApp(teacher);
  await page.getByRole('button', { name: 'Write a message' }).click();
  await page.getByText('Reaches 2 people').waitFor();
  await captureScreen(page, 'composer');

  await page.getByRole('radio', { name: 'Attendees of an event' }).click();
  await page.getByText('1 attendee').waitFor();
  await captureScreen(page, 'composer-events');

  await page.getByText('1 attendee').click();
  await page
    .getByRole('textbox', { name: 'Message' })
    .fill('The door code on Thursday is on the board by the gate.');
  await page.route('**/messages', route => route.abort());
  await page.getByRole('button', { name: 'Send to attendees' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'composer-failed');
});

test('Sent messages', async ({ server, openApp, openSecondApp }) => {
  async function openSentMessages(page) {
    await openTab(page, 'Studio');
    await page.getByRole('button', { name: /^\d+ Messages?$/ }).click();
  }

  const page = await openApp((await createPosts(server)).teacher);
  await openSentMessages(page);
  await page.getByText('garden room').waitFor();
  await captureScreen(page, 'sent-messages');

  const emptyPage = await openSecondApp(await createTeacher(server));
  await openSentMessages(emptyPage);
  await emptyPage.getByText('No messages yet').waitFor();
  await captureScreen(emptyPage, 'sent-messages-empty');
});

test('Notification settings', async ({ server, openApp }) => {
  const page = await openApp(await createUser(server));
  for (const permission of ['undetermined', 'denied']) {
    await setNotificationPermission(page, permission);
    await restartApp(page);
    await openTab(page, 'Profile');
    await page.getByRole('button', { name: /^Notifications/ }).click();
    await page.getByRole('switch', { name: 'New events' }).waitFor();
    await captureScreen(page, `notification-settings-${permission}`);
  }
});
