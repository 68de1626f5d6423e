import { setAirplaneMode } from '../browser/support/phone.ts';
import { expect, getButton, getEventItem, test } from '../browser/support/schedule.ts';
import { createEvent, createTeacher, reserveSeat } from '../support/factories.ts';
import { activatePayouts, reservePaidSeat } from '../support/payments.ts';
import { cancelEvent, patchEvent } from '../support/schedule.ts';
import { captureScreen } from './captureScreen.ts';

function buildFields(title, style, day, start, end) {
  const date = `2027-03-${day}`;
  return { title, styles: [style], startAt: `${date}T${start}`, endAt: `${date}T${end}` };
}

/** Creates the schedule of a teacher who also attends classes, and moves to 9 March. */
async function createBusySchedule(server) {
  const user = await createTeacher(server, { displayName: 'Ana López' });
  const mira = await createTeacher(server);
  const jonas = await createTeacher(server, { displayName: 'Jonas Weber' });
  await activatePayouts(jonas);
  const paid = { priceMinor: 2400, venueName: 'Lotus Loft' };

  async function bookEvent(teacher, fields) {
    const event = await createEvent(teacher, fields);
    await reserveSeat(user, event);
    return event;
  }

  await bookEvent(mira, buildFields('Sunrise vinyasa', 'vinyasa', '02', '07:00', '08:00'));
  await bookEvent(jonas, buildFields('Yin and sound bath', 'yin', '04', '19:30', '21:00'));
  await bookEvent(mira, buildFields('Sunday reset', 'restorative', '07', '17:00', '18:15'));
  await bookEvent(mira, buildFields('Slow flow after work', 'vinyasa', '09', '18:30', '19:45'));
  await bookEvent(jonas, buildFields('Deep rest', 'restorative', '10', '20:00', '21:00'));
  await createEvent(user, buildFields('Hatha foundations', 'hatha', '12', '08:00', '09:00'));
  const movedEvent = await bookEvent(jonas, {
    ...buildFields('Candlelit yin', 'yin', '12', '19:00', '20:00'),
    mode: 'online',
  });
  await patchEvent(jonas, movedEvent, { startAt: '2027-03-12T20:00', endAt: '2027-03-12T21:00' });
  await bookEvent(mira, buildFields('Breath and mantra', 'kundalini', '12', '19:30', '20:30'));
  const cancelledEvent = await createEvent(jonas, {
    ...buildFields('Power hour', 'power', '13', '08:00', '09:00'),
    ...paid,
  });
  await reservePaidSeat(user, cancelledEvent);
  await cancelEvent(jonas, cancelledEvent);
  await bookEvent(mira, {
    ...buildFields('Spring retreat by the lakes', 'ashtanga', '20', '16:00', '17:00'),
    endAt: '2027-03-26T11:00',
    type: 'retreat',
    venueName: 'Haus am See',
  });

  server.clock.setTime('2027-03-09T15:45Z');
  await bookEvent(jonas, {
    ...buildFields('Inversions workshop', 'iyengar', '13', '10:00', '13:00'),
    ...paid,
  });
  return user;
}

test('Upcoming schedule', async ({ server, openSchedule }) => {
  const page = await openSchedule(await createBusySchedule(server));
  await expect(page.getByText('Next up')).toBeVisible();
  await captureScreen(page, 'schedule');

  await page.getByRole('button', { name: 'show month' }).click();
  await captureScreen(page, 'schedule-month');

  await page.getByRole('dialog').getByRole('button', { name: 'Friday 12 March' }).click();
  await expect(getEventItem(page, 'Candlelit yin')).toBeInViewport();
  await captureScreen(page, 'schedule-marks');

  await page.getByRole('button', { name: 'Saturday 13 March' }).click();
  await expect(getEventItem(page, 'Inversions workshop')).toBeInViewport();
  await captureScreen(page, 'schedule-payments');

  await setAirplaneMode(page, true);
  await page.getByRole('button', { name: 'Thursday 11 March' }).click();
  await expect(page.getByText('Nothing booked')).toBeInViewport();
  await captureScreen(page, 'schedule-offline');
});

test('Past schedule', async ({ server, openSchedule }) => {
  const page = await openSchedule(await createBusySchedule(server));
  await page.getByRole('tab', { name: 'Past' }).click();
  await expect(page.getByText('3 classes this month')).toBeVisible();
  await captureScreen(page, 'schedule-past');
});

test('Empty schedule and its settings', async ({ scenario, openSchedule }) => {
  const page = await openSchedule(scenario.student);
  await expect(page.getByText('Nothing coming up')).toBeVisible();
  await captureScreen(page, 'schedule-empty');

  await getButton(page, 'Reminders and calendar').click();
  await getButton(page, 'Create my calendar link').click();
  await expect(getButton(page, 'Replace the link')).toBeVisible();
  await captureScreen(page, 'schedule-settings');
});
