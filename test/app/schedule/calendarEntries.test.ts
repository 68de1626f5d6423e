import { expect, test } from 'vitest';
import { buildSubscribeUrl } from '../../../src/utils/calendarEntries';

const CALENDAR_URL = 'https://unfurl.example/calendars/1/secret.ics';
const WEBCAL_URL = 'webcal://unfurl.example/calendars/1/secret.ics';

test('iOS subscribes through the webcal scheme', () => {
  expect(buildSubscribeUrl(CALENDAR_URL, 'ios')).toBe(WEBCAL_URL);
});

test('Android passes the webcal address to Google Calendar', () => {
  const url = new URL(buildSubscribeUrl(CALENDAR_URL, 'android'));

  expect(url.host).toBe('calendar.google.com');
  expect(url.searchParams.get('cid')).toBe(WEBCAL_URL);
});
