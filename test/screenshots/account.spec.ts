import sql from 'sql-template-tag';
import {
  addPhoto,
  openProfileRow,
  pressButton,
  pressDialogButton,
} from '../browser/support/account.ts';
import { test } from '../browser/support/fixtures.ts';
import { deliverLink, openTab } from '../browser/support/phone.ts';
import {
  openProviderPage,
  signInAtProvider,
  test as testWithProviders,
} from '../browser/support/social.ts';
import {
  BERLIN,
  createEvent,
  createTeacher,
  createUser,
  followTeacher,
  reserveSeat,
} from '../support/factories.ts';
import { getBody } from '../support/httpClient.ts';
import { createPaidScenario, reservePaidSeat } from '../support/payments.ts';
import { blockUser } from '../support/safety.ts';
import { buildLogin } from '../support/social.ts';
import { captureScreen } from './captureScreen.ts';

const STUDENT = {
  displayName: 'Ana López',
  styles: ['vinyasa', 'yin', 'restorative'],
  homeName: 'Kreuzberg',
  homeLat: BERLIN.lat,
  homeLng: BERLIN.lng,
};
const TEACHER = {
  styles: ['vinyasa', 'hatha'],
  bio: 'Slow, strong flows for busy people. I have taught in Berlin for twelve years, and beginners are always welcome.',
};

/** Replaces the factory's random address with a readable one. */
function setEmail(user, email) {
  return user.server.db.query(sql`UPDATE users SET email = ${email} WHERE id = ${user.id}`);
}

async function captureWithText(page, text, name) {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
  await captureScreen(page, name);
}

test.describe('with legal and support settings', () => {
  test.use({
    serverOptions: {
      environment: {
        TERMS_URL: 'https://unfurl.example/terms',
        PRIVACY_URL: 'https://unfurl.example/privacy',
        SUPPORT_EMAIL: 'hello@unfurl.example',
      },
    },
  });

  test('Profile, Help and About', async ({ server, openApp }) => {
    const student = await createUser(server, STUDENT);
    await setEmail(student, 'ana@example.com');
    const page = await openApp(student);
    await openTab(page, 'Profile');
    await captureScreen(page, 'profile');

    await pressButton(page, 'Edit profile');
    await captureScreen(page, 'profile-edit');
    await pressButton(page, 'Back');

    await pressButton(page, 'Help');
    await pressButton(page, 'How long is my place held?');
    await captureScreen(page, 'help');
    await pressButton(page, 'Back');

    await pressButton(page, 'About Unfurl');
    await captureWithText(page, 'Terms of use', 'about');
  });
});

test('Teacher set-up', async ({ server, openApp }) => {
  const page = await openApp(await createUser(server, STUDENT));
  await openTab(page, 'Profile');
  await page.getByRole('switch').click();
  await captureWithText(page, 'Open your Studio', 'teacher-setup');

  await page.route('**/photos', () => {});
  await addPhoto(page);
  await captureWithText(page, 'Uploading', 'teacher-setup-uploading');
});

test('A teacher’s Profile', async ({ server, openApp }) => {
  const teacher = await createTeacher(server, TEACHER);
  await setEmail(teacher, 'mira@example.com');
  await followTeacher(await createUser(server), teacher);
  await createEvent(teacher, { repeatWeeklyUntil: '2027-03-20' });
  const page = await openApp(teacher);
  await openTab(page, 'Profile');
  await captureScreen(page, 'profile-teacher');

  await pressButton(page, 'Edit profile');
  await captureScreen(page, 'profile-teacher-edit');
  await pressButton(page, 'Back');

  await pressButton(page, 'Delete account');
  await captureWithText(page, 'What we remove', 'deletion');
  await pressButton(page, 'Back');

  await page.getByRole('switch').click();
  await pressDialogButton(page, 'Turn off');
  await captureWithText(page, 'Events you teach', 'teacher-mode-blocked');
});

test('Blocked deletion', async ({ server, openApp }) => {
  const { teacher, student, event } = await createPaidScenario(server, {
    title: 'Arm balances workshop',
  });
  await reservePaidSeat(student, event);
  const booking = await reservePaidSeat(
    student,
    await createEvent(teacher, { title: 'Candlelit yin', priceMinor: 1600 }),
  );
  await student.delete(`/bookings/${booking.id}`);
  await reserveSeat(student, await createEvent(teacher, { priceMinor: 1200 }));
  const page = await openApp(student);

  await openProfileRow(page, 'Delete account');
  await captureWithText(page, 'Paid bookings', 'deletion-blocked');
});

test('Report and block', async ({ server, openApp }) => {
  const teacher = await createTeacher(server, TEACHER);
  const student = await createUser(server, STUDENT);
  await followTeacher(student, teacher);
  const message = await getBody(
    teacher.post('/messages', { audience: 'followers', text: 'Crystals, half price this week.' }),
  );
  const page = await openApp(student);
  await openProfileRow(page, 'Blocked people');
  await captureWithText(page, 'You haven’t blocked anyone', 'blocked-empty');

  await deliverLink(page, `unfurl://messages/${message.id}`);
  await pressButton(page, 'More options');
  await pressButton(page, 'Report this message');
  await page.getByRole('radio', { name: 'Spam or advertising' }).click();
  await captureScreen(page, 'report');
  await pressButton(page, 'Back');

  await blockUser(
    student,
    await createTeacher(server, { displayName: 'Maximilian von Hohenberg-Lindqvist' }),
  );
  await pressButton(page, 'More options');
  await pressButton(page, 'Block Mira Shah');
  await captureWithText(page, 'Block Mira Shah?', 'block-dialog');
  await pressDialogButton(page, 'Block');
  await pressButton(page, 'Back');
  await page.getByText('Mira Shah is blocked').waitFor({ state: 'hidden' });
  await captureWithText(page, 'Unblock', 'blocked');
});

test('Public pages', async ({ server, page }) => {
  const teacher = await createTeacher(server, TEACHER);
  const event = await createEvent(teacher, {
    title: 'Slow flow for desk-tired shoulders',
    repeatWeeklyUntil: '2027-03-20',
  });

  await page.goto(`${server.url}/share/events/${event.id}`);
  await captureScreen(page, 'share-event');
  await page.goto(`${server.url}/share/teachers/${teacher.id}`);
  await captureScreen(page, 'share-teacher');
  await page.goto(`${server.url}/share/events/unknown`);
  await captureScreen(page, 'share-not-found');
});

testWithProviders('Social sign-in', async ({ openApp }) => {
  const page = await openApp();
  await captureWithText(page, 'Continue with Apple', 'welcome-social');

  const login = buildLogin({ email: 'ana.lopez@example.com' });
  await deliverLink(page, await signInAtProvider(await openProviderPage(page, 'Google'), login));
  await captureWithText(page, 'One more step', 'welcome-social-email');
});
