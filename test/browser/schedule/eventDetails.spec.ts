import ICAL from 'ical.js';
import { readFile } from 'node:fs/promises';
import { createEvent, reserveSeat } from '../../support/factories.ts';
import { expect, getButton, test } from '../support/schedule.ts';

test('the online link appears only after booking', async ({ scenario, openEvent }) => {
  const event = await createEvent(scenario.teacher, { mode: 'online' });
  const page = await openEvent(scenario.student, event);
  await expect(page.getByText('Link shown after booking')).toBeVisible();
  await expect(getButton(page, 'Join')).toBeHidden();

  await reserveSeat(scenario.student, event);

  await expect(getButton(page, 'Join')).toBeVisible();
  await expect(page.getByText(event.onlineUrl)).toBeVisible();
});

test('a private address gets directions only after booking', async ({ scenario, openEvent }) => {
  const event = await createEvent(scenario.teacher, { addressPrivate: true });
  const page = await openEvent(scenario.student, event);
  await expect(page.getByText('This is a private address')).toBeVisible();
  await expect(getButton(page, 'Directions')).toBeHidden();

  await reserveSeat(scenario.student, event);
  await getButton(page, 'Directions').click();

  await expect(page.getByText('maps app at 52.52, 13.405.')).toBeVisible();
});

test('a weekly class lists its other dates, and each opens', async ({ scenario, openEvent }) => {
  const event = await createEvent(scenario.teacher, { repeatWeeklyUntil: '2027-03-18' });
  const page = await openEvent(scenario.student, event);
  const otherDates = page.getByRole('button', { name: 'Mar, 10:00' });
  await expect(otherDates).toContainText(['Thu 11 Mar', 'Thu 18 Mar']);

  await otherDates.last().click();

  await expect(page.getByText('Thursday 18 March')).toBeVisible();
});

test('Add to calendar passes the title, start and address to the phone', async ({
  scenario,
  openEvent,
}) => {
  const event = await scenario.bookEvent();
  const page = await openEvent(scenario.student, event);

  const download = page.waitForEvent('download');
  await getButton(page, 'Add to calendar').click();

  const text = await readFile(await (await download).path(), 'utf8');
  const entry = new ICAL.Event(ICAL.Component.fromString(text).getFirstSubcomponent('vevent'));
  expect(entry.summary).toBe(event.title);
  expect(entry.startDate.toJSDate()).toEqual(new Date(event.startAt));
  expect(entry.location).toBe('Fern Studio, Torstraße 1, Berlin');
});
