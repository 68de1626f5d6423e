import { createEvent, createUser, reserveSeat } from '../../support/factories.ts';
import { createPaidScenario, reservePaidSeat } from '../../support/payments.ts';
import { cancelEvent, patchEvent } from '../../support/schedule.ts';
import { advanceClocks, expect, getButton, getEventItem, test } from '../support/schedule.ts';

test('cancelling frees the seat and removes the event from Schedule', async ({
  scenario,
  openSchedule,
}) => {
  const event = await scenario.bookEvent({ capacity: 1 });
  const page = await openSchedule(scenario.student);
  await getEventItem(page, event.title).click();
  await expect(page.getByText('You can cancel before 10:00 on Wednesday 3 March.')).toBeVisible();

  await getButton(page, 'Cancel booking').click();
  await getButton(page.getByRole('dialog'), 'Cancel booking').click();

  await expect(page.getByText('1 place left')).toBeVisible();
  await expect(getButton(page, 'Reserve')).toBeEnabled();
  await getButton(page, 'Back').click();
  await expect(page.getByText('Nothing coming up')).toBeVisible();
});

test('a moved event shows both times and can be cancelled inside 24 hours', async ({
  scenario,
  openEvent,
}) => {
  const event = await scenario.bookEvent({
    startAt: '2027-03-01T18:00',
    endAt: '2027-03-01T19:00',
  });
  await patchEvent(scenario.teacher, event, {
    startAt: '2027-03-01T20:00',
    endAt: '2027-03-01T21:00',
  });
  const page = await openEvent(scenario.student, event);

  await expect(page.getByText('Was: Today, 18:00 – 19:00')).toContainText(
    'Now: Today, 20:00 – 21:00',
  );
  await getButton(page, 'Cancel booking').click();
  await getButton(page.getByRole('dialog'), 'Cancel booking').click();

  await expect(page.getByText('You cancelled your booking.')).toBeVisible();
});

test('a cancelled free event shows the note and mentions no money', async ({
  scenario,
  openEvent,
}) => {
  const event = await scenario.bookEvent();
  await cancelEvent(scenario.teacher, event, 'I am unwell.');

  const page = await openEvent(scenario.student, event);

  await expect(getButton(page, 'Cancelled')).toBeDisabled();
  await expect(page.getByRole('alert')).toContainText('Cancelled by the teacher“I am unwell.”');
  await expect(page.getByText('refund')).toBeHidden();
});

test('a cancelled paid event follows its refund', async ({ server, openEvent }) => {
  const { teacher, student, event } = await createPaidScenario(server);
  await reservePaidSeat(student, event);
  await cancelEvent(teacher, event);
  const page = await openEvent(student, event);
  await expect(page.getByText('€24 refund on its way')).toBeVisible();

  await server.runJobs();

  await expect(page.getByText('€24 refunded', { exact: true })).toBeVisible();
});

test.describe('a hold on the last seat', () => {
  test.beforeEach(async ({ server, openEvent }) => {
    const { student, event } = await createPaidScenario(server, { capacity: 1 });
    await reserveSeat(student, event);
    const page = await openEvent(student, event);
    await expect(page.getByText(/1\d:\d\d left to pay/)).toBeVisible();
  });

  test('leads back to the payment page', async ({ page }) => {
    await getButton(page, 'Continue payment').click();

    await expect(page.getByRole('timer')).toContainText('Your place is held');
  });

  test('can be released', async ({ page }) => {
    await getButton(page, 'Release my place').click();
    await getButton(page, 'Release place').click();

    await expect(getButton(page, 'Reserve')).toBeEnabled();
  });

  test('returns to Reserve when it expires', async ({ server, page }) => {
    await advanceClocks(server, page, { minutes: 16 });

    await expect(page.getByText('The time to pay ran out')).toBeVisible();
    await expect(getButton(page, 'Reserve')).toBeEnabled();
  });
});

test('the button goes from Reserve to Started to Ended as time passes', async ({
  server,
  scenario,
  openEvent,
}) => {
  const event = await createEvent(scenario.teacher, {
    startAt: server.clock.getTimeAfter({ minutes: 10 }),
  });
  const page = await openEvent(scenario.student, event);
  await expect(getButton(page, 'Reserve')).toBeEnabled();

  await advanceClocks(server, page, { minutes: 11 });
  await expect(getButton(page, 'Started')).toBeDisabled();

  await advanceClocks(server, page, { hours: 1 });
  await expect(getButton(page, 'Ended')).toBeDisabled();
});

test('the teacher sees Manage and the count against capacity', async ({ scenario, openEvent }) => {
  const page = await openEvent(scenario.teacher, await scenario.bookEvent());

  await expect(getButton(page, 'Manage')).toBeEnabled();
  await expect(page.getByText('1 of 10 booked')).toBeVisible();
});

test('the button turns to Full when someone else takes the last seat', async ({
  server,
  scenario,
  openEvent,
}) => {
  const event = await createEvent(scenario.teacher, { capacity: 1 });
  const page = await openEvent(scenario.student, event);
  await expect(page.getByText('1 place left')).toBeVisible();

  await reserveSeat(await createUser(server), event);

  await expect(getButton(page, 'Full')).toBeDisabled();
});
