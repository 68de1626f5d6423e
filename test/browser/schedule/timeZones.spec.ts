import { expect, getDayHeadings, getEventItem, test } from '../support/schedule.ts';

const NEW_YORK_EVENING = {
  timezone: 'America/New_York',
  startAt: '2027-03-16T20:30',
  endAt: '2027-03-16T21:30',
};

test.describe('on a phone in Tokyo', () => {
  test.use({ timezoneId: 'Asia/Tokyo' });

  test('in-person events keep the date and time of their venue', async ({
    scenario,
    openSchedule,
  }) => {
    await scenario.bookEvent({
      title: 'In Berlin',
      startAt: '2027-03-16T18:30',
      endAt: '2027-03-16T19:30',
    });
    await scenario.bookEvent({ title: 'In New York', ...NEW_YORK_EVENING });

    const page = await openSchedule(scenario.student);

    await expect(getDayHeadings(page)).toHaveText(['Tuesday 16 March']);
    await expect(getEventItem(page, 'In Berlin')).toContainText('18:30 – 19:30 Berlin time');
    await expect(getEventItem(page, 'In New York')).toContainText('20:30 – 21:30 New York time');
  });

  test('an online event is in Tokyo time, with the teacher’s beside it', async ({
    scenario,
    openSchedule,
  }) => {
    const event = await scenario.bookEvent({ mode: 'online', ...NEW_YORK_EVENING });

    const page = await openSchedule(scenario.student);

    await expect(getDayHeadings(page)).toHaveText(['Wednesday 17 March']);
    await expect(getEventItem(page, event.title)).toContainText(
      '9:30 – 10:30 (Tue 20:30 New York time)',
    );
  });
});

test('the cancellation deadline is 24 elapsed hours across a clock change', async ({
  scenario,
  openEvent,
}) => {
  const event = await scenario.bookEvent({
    startAt: '2027-03-28T12:00',
    endAt: '2027-03-28T13:00',
  });

  const page = await openEvent(scenario.student, event);

  await expect(page.getByText('You can cancel before 11:00 on Saturday 27 March.')).toBeVisible();
});
