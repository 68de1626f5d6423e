import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  formatWallTime,
  getStartOfDate,
  listTimeZones,
  parseTimeZone,
  parseWallTime,
} from '../../../server/src/utils/timeZones.ts';
import { formatZoneLabel } from '../../../server/src/utils/zoneLabels.ts';

test('parsing the wall time of an instant gives the first instant with that wall time', () => {
  const instants = fc
    .integer({ min: 0, max: 525_600 })
    .map(minute => new Date(Date.UTC(2027, 0, 1, 0, minute)));
  fc.assert(
    fc.property(fc.constantFrom(...listTimeZones()), instants, (zone, instant) => {
      const wallTime = formatWallTime(instant, zone);
      const parsed = parseWallTime(wallTime, zone);
      expect(parsed.toLocaleString('sv', { timeZone: zone })).toBe(
        `${wallTime.replace('T', ' ')}:00`,
      );
      expect(parsed.getTime()).toBeLessThanOrEqual(instant.getTime());
    }),
    { numRuns: 500 },
  );
});

test('a day whose midnight is skipped starts at the clock change', () => {
  expect(getStartOfDate('2027-03-14', 'America/Havana').toISOString()).toBe(
    '2027-03-14T05:00:00.000Z',
  );
});

test.each([
  ['asia/kolkata', 'India time'],
  ['Asia/Calcutta', 'India time'],
  ['Europe/Kiev', 'Kyiv time'],
  ['Asia/Makassar', 'Bali time'],
  ['Pacific/Easter', 'Easter Island time'],
  ['US/Eastern', 'New York time'],
  ['Etc/GMT+5', 'UTC-5'],
  ['UTC', 'UTC'],
])('%s is labelled %s', (name, expectedLabel) => {
  expect(formatZoneLabel(parseTimeZone(name, 'timezone'))).toBe(expectedLabel);
});

test('no two zones share a label', () => {
  const labels = listTimeZones().map(formatZoneLabel);
  expect(new Set(labels).size).toBe(labels.length);
});
