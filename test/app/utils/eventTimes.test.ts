import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import {
  countEventDays,
  formatEventDay,
  formatEventDuration,
  formatEventStart,
  formatEventTimeRange,
  getEventDate,
} from '../../../src/utils/eventTimes';
import { formatClockTime } from '../../../src/utils/times';

const now = new Date('2027-03-01T12:00Z');

const newYorkClass = {
  mode: 'in_person',
  startAt: '2027-03-17T00:30:00Z',
  endAt: '2027-03-17T02:00:00Z',
  startLocal: '2027-03-16T20:30',
  endLocal: '2027-03-16T22:00',
  zoneLabel: 'New York time',
};
const onlineClass = { ...newYorkClass, mode: 'online' };
const retreat = { ...newYorkClass, endAt: '2027-03-22T15:00:00Z', endLocal: '2027-03-22T11:00' };

// The clock format follows the machine's locale, and has its own tests.
function formatTime(time) {
  return formatClockTime(`2027-01-01T${time}`);
}

afterEach(() => {
  vi.unstubAllEnvs();
});

describe('on a phone in the event’s zone', () => {
  beforeEach(() => {
    vi.stubEnv('TZ', 'America/New_York');
  });

  test.each([newYorkClass, onlineClass])('an $mode start has no zone label', event => {
    expect(formatEventStart(event, now)).toBe(`Tue 16 Mar, ${formatTime('20:30')}`);
  });

  test('the next day reads Tomorrow', () => {
    expect(formatEventDay(newYorkClass, new Date('2027-03-16T03:59Z'))).toBe('Tomorrow');
  });

  test('a class lasts minutes', () => {
    expect(formatEventDuration(newYorkClass)).toBe('90 min');
  });

  test('a retreat lasts the number of dates it covers', () => {
    expect(formatEventDuration(retreat)).toBe('7 days');
  });

  test('a retreat shows its first and last date', () => {
    expect(formatEventDay(retreat, now)).toBe('Tue 16 Mar – Mon 22 Mar');
  });

  test('a retreat’s time range names the weekdays', () => {
    expect(formatEventTimeRange(retreat)).toBe(
      `Tue ${formatTime('20:30')} – Mon ${formatTime('11:00')}`,
    );
  });

  test('an end at midnight does not add a day', () => {
    expect(
      countEventDays({ ...retreat, endAt: '2027-03-22T04:00:00Z', endLocal: '2027-03-22T00:00' }),
    ).toBe(6);
  });

  test('a class that runs past midnight counts as one day', () => {
    expect(
      countEventDays({
        ...newYorkClass,
        endAt: '2027-03-17T05:00:00Z',
        endLocal: '2027-03-17T01:00',
      }),
    ).toBe(1);
  });
});

describe('on a phone in Tokyo', () => {
  beforeEach(() => {
    vi.stubEnv('TZ', 'Asia/Tokyo');
  });

  test('an in-person event shows the venue’s times and labels the zone', () => {
    expect(formatEventTimeRange(newYorkClass)).toBe(
      `${formatTime('20:30')} – ${formatTime('22:00')} New York time`,
    );
  });

  test('an online event is grouped under the phone’s date', () => {
    expect(getEventDate(onlineClass)).toBe('2027-03-17');
  });

  test('an online event shows the phone’s time with the teacher’s beside it', () => {
    expect(formatEventStart(onlineClass, now)).toBe(
      `Wed 17 Mar, ${formatTime('09:30')} (Tue ${formatTime('20:30')} New York time)`,
    );
  });
});

test('an in-person event keeps the venue’s date and time in every phone zone', () => {
  fc.assert(
    fc.property(fc.constantFrom(...Intl.supportedValuesOf('timeZone')), phoneZone => {
      vi.stubEnv('TZ', phoneZone);
      expect(getEventDate(newYorkClass)).toBe('2027-03-16');
      expect(formatEventStart(newYorkClass, now)).toContain(`Tue 16 Mar, ${formatTime('20:30')}`);
    }),
    { numRuns: 50 },
  );
});
