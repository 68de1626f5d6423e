import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { calendar } from '../../../src/device/calendar';
import { mockPlatform } from '../support/platform';

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(async () => ({ action: 'saved' })),
  requestCalendarPermissionsAsync: jest.fn(async () => ({ granted: false })),
}));

const entry = {
  title: 'Slow Flow',
  startAt: new Date('2030-01-01T09:00:00Z'),
  endAt: new Date('2030-01-01T10:00:00Z'),
  timezone: 'Europe/London',
  location: null,
  url: null,
  notes: '',
};

test.each([
  ['ios', '17.0'],
  ['android', 34],
])('%s %s opens the form without a permission prompt', async (os, version) => {
  mockPlatform(os, version);
  expect(await calendar.addEntry(entry)).toBe('saved');
  expect(requestCalendarPermissionsAsync).not.toHaveBeenCalled();
});

test('iOS 16 does not open the form when permission is refused', async () => {
  mockPlatform('ios', '16.7.2');
  expect(await calendar.addEntry(entry)).toBe('denied');
  expect(createEventInCalendarAsync).not.toHaveBeenCalled();
});

test('a cancelled form is reported as closed', async () => {
  mockPlatform('ios', '18.1');
  createEventInCalendarAsync.mockResolvedValueOnce({ action: 'canceled' });
  expect(await calendar.addEntry(entry)).toBe('closed');
});
