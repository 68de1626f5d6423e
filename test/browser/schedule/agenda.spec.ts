import { createEvent, createTeacher, reserveSeat } from '../../support/factories.ts';
import { cancelEvent, repeatBookingDaily } from '../../support/schedule.ts';
import { deliverLink } from '../support/phone.ts';
import { expect, getButton, getDayHeadings, getEventItem, test } from '../support/schedule.ts';

const RETREAT = { title: 'Lake retreat', startAt: '2027-03-06T16:00', endAt: '2027-03-12T11:00' };

test('the next event shows the time until its start, and Join opens its link', async ({
  server,
  scenario,
  openSchedule,
}) => {
  const onlineUrl = `${server.url}/health`;
  const startAt = server.clock.getTimeAfter({ hours: 5, minutes: 30 });
  await scenario.bookEvent({ mode: 'online', onlineUrl, startAt });
  const page = await openSchedule(scenario.student);
  await expect(page.getByRole('button', { name: 'Next up' })).toContainText('Starts in 5 h');

  const popup = page.waitForEvent('popup');
  await getButton(page, 'Join').click();

  await expect(await popup).toHaveURL(onlineUrl);
});

test('a retreat in progress is under Today with its day number', async ({
  server,
  scenario,
  openSchedule,
}) => {
  await scenario.bookEvent(RETREAT);
  server.clock.setTime('2027-03-08T09:00Z');

  const page = await openSchedule(scenario.student);

  await expect(getDayHeadings(page)).toHaveText(['Today · Monday 8 March']);
  await expect(getEventItem(page, RETREAT.title)).toContainText('Day 3 of 7');
  await expect(getButton(page, 'Directions')).toBeVisible();
});

test('a taught event is marked, and flagged when it overlaps a booking', async ({
  server,
  scenario,
  openSchedule,
}) => {
  await scenario.bookEvent({ title: 'My class' });
  const otherEvent = await createEvent(await createTeacher(server), { title: 'Their class' });
  await reserveSeat(scenario.teacher, otherEvent);

  const page = await openSchedule(scenario.teacher);

  await expect(getEventItem(page, 'My class')).toContainText(/1 of 10 booked.*Teaching/);
  await expect(page.getByText('Overlaps with Their class')).toBeVisible();
});

test('an event that the teacher cancels stays, marked as cancelled', async ({
  scenario,
  openSchedule,
}) => {
  const event = await scenario.bookEvent();
  const page = await openSchedule(scenario.student);
  await expect(getEventItem(page, event.title)).toContainText('Booked');

  await cancelEvent(scenario.teacher, event);

  await expect(getEventItem(page, event.title)).toContainText('Cancelled');
});

test('the next week selects its first booked day', async ({ scenario, openSchedule }) => {
  await scenario.bookEvent();
  await scenario.bookEvent({ startAt: '2027-03-10T17:00Z' });
  const page = await openSchedule(scenario.student);

  await getButton(page, 'Next week').click();

  await expect(getButton(page, 'Wednesday 10 March, has events, selected')).toBeVisible();
});

test('with 2,000 bookings, the month jumps to an unloaded day and mounts under 40 rows', async ({
  server,
  scenario,
  openSchedule,
}) => {
  const event = await scenario.bookEvent({ timezone: 'UTC' });
  await repeatBookingDaily(server, event, 1_999);
  const page = await openSchedule(scenario.student);

  await page.getByRole('button', { name: 'show month' }).click();
  for (let monthCount = 0; monthCount < 13; monthCount += 1)
    await getButton(page, 'Next month').click();
  await getButton(page, 'Thursday 20 April, has events').click();

  await expect(page.getByRole('heading', { name: 'Thursday 20 April 2028' })).toBeInViewport();
  await expect(getButton(page, 'Thursday 20 April, has events, selected')).toBeVisible();
  expect(await getEventItem(page, event.title).or(getDayHeadings(page)).count()).toBeLessThan(40);
});

test('the week strip follows the list as it scrolls', async ({
  server,
  scenario,
  openSchedule,
}) => {
  const event = await scenario.bookEvent({ timezone: 'UTC' });
  await repeatBookingDaily(server, event, 17);
  const page = await openSchedule(scenario.student);

  await page.getByText('Next up').hover();
  await page.mouse.wheel(0, 10_000);

  await expect(page.getByRole('button', { name: 'Sunday 21 March, has events' })).toBeVisible();
});

test('Past sums up the month, and Book again opens the teacher', async ({
  server,
  scenario,
  openSchedule,
}) => {
  await scenario.bookEvent({ startAt: '2027-03-02T17:00Z' });
  await scenario.bookEvent({ startAt: '2027-03-03T17:00Z' });
  server.clock.setTime('2027-03-08T09:00Z');
  const page = await openSchedule(scenario.student);

  await page.getByRole('tab', { name: 'Past' }).click();
  await expect(page.getByText('2 classes this month')).toBeVisible();
  await expect(page.getByText('2 h on the mat')).toBeVisible();

  await getButton(page, 'Book again with Mira Shah').first().click();
  await expect(page.getByText('Slow, strong flows for busy people.')).toBeVisible();
});

test('after booking again from Past, the confirmation leads to Upcoming', async ({
  scenario,
  openSchedule,
}) => {
  const event = await createEvent(scenario.teacher);
  const page = await openSchedule(scenario.student);
  await page.getByRole('tab', { name: 'Past' }).click();

  await deliverLink(page, `unfurl://events/${event.id}`);
  await getButton(page, 'Reserve').click();
  await getButton(page, 'Confirm booking').click();
  await getButton(page, 'See my schedule').click();

  await expect(getEventItem(page, event.title)).toContainText('Next up');
});
