import { setAirplaneMode } from '../browser/support/phone.ts';
import { expect, getButton, test } from '../browser/support/schedule.ts';
import { createEvent, createUser, reserveSeat } from '../support/factories.ts';
import { createPaidScenario, reservePaidSeat } from '../support/payments.ts';
import { cancelEvent, patchEvent } from '../support/schedule.ts';
import { captureScreen } from './captureScreen.ts';

const EVENING_CLASS = {
  title: 'Slow flow for hips and shoulders',
  styles: ['vinyasa', 'yin'],
  startAt: '2027-03-04T18:30',
  endAt: '2027-03-04T19:45',
  capacity: 12,
  description:
    'An unhurried practice for anyone who has spent the day at a desk. We build a little heat, then settle into long, supported holds.\n\nAll levels are welcome. Mats, blocks and tea are provided. The playlist is at https://music.example.com/playlists/slow-flow-for-hips-and-shoulders.',
};

test('Event before booking', async ({ server, openEvent }) => {
  const fields = { ...EVENING_CLASS, repeatWeeklyUntil: '2027-04-08' };
  const { student, event } = await createPaidScenario(server, fields);
  const page = await openEvent(student, event);
  await expect(page.getByText('Other dates')).toBeVisible();
  await captureScreen(page, 'event');

  await page.getByText('You can cancel').scrollIntoViewIfNeeded();
  await captureScreen(page, 'event-scrolled');
});

test('Event with a hold', async ({ server, openEvent }) => {
  const { student, event } = await createPaidScenario(server, {
    title: 'Spring retreat by the lakes: seven days of Ashtanga, silence and forest walking',
    type: 'retreat',
    styles: ['ashtanga', 'hatha', 'restorative'],
    startAt: '2027-04-10T16:00',
    endAt: '2027-04-16T11:00',
    priceMinor: 140_000,
    addressPrivate: true,
  });
  await reserveSeat(student, event);
  const page = await openEvent(student, event);
  await expect(getButton(page, 'Continue payment')).toBeVisible();
  await captureScreen(page, 'event-held');
});

test('Event after booking, a move and a cancellation', async ({ server, openEvent }) => {
  const { teacher, student, event } = await createPaidScenario(server, EVENING_CLASS);
  await reservePaidSeat(student, event);
  const page = await openEvent(student, event);
  await expect(getButton(page, 'Booked')).toBeVisible();
  await captureScreen(page, 'event-booked');

  await patchEvent(teacher, event, { startAt: '2027-03-05T19:00', endAt: '2027-03-05T20:15' });
  await expect(page.getByText('Changed since you booked')).toBeVisible();
  await captureScreen(page, 'event-moved');

  await cancelEvent(teacher, event, 'I have lost my voice. So sorry, and see you next week.');
  await expect(page.getByText('refund on its way')).toBeVisible();
  await captureScreen(page, 'event-cancelled');
});

test('Event that is about to start', async ({ server, scenario, openEvent }) => {
  const startAt = server.clock.getTimeAfter({ minutes: 30 });
  const event = await scenario.bookEvent({
    title: 'Morning hatha',
    styles: ['hatha'],
    mode: 'online',
    startAt,
  });
  const page = await openEvent(scenario.student, event);
  await expect(getButton(page, 'Join')).toBeVisible();
  await captureScreen(page, 'event-starting');
});

test('Event that is full, while offline', async ({ server, scenario, openEvent }) => {
  const fields = { title: 'Candlelit yin', styles: ['yin'], mode: 'online', capacity: 1 };
  const event = await createEvent(scenario.teacher, fields);
  await reserveSeat(await createUser(server), event);
  const page = await openEvent(scenario.student, event);
  await expect(getButton(page, 'Full')).toBeVisible();
  await setAirplaneMode(page, true);
  await captureScreen(page, 'event-full');
});
