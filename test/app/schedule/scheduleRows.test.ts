import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { buildPastRows, buildUpcomingRows } from '../../../src/utils/scheduleRows';
import { buildEvent, NOW } from './builders.ts';

const retreat = buildEvent({ id: 'retreat', startHours: -48, durationHours: 146 });

function describeRows(rows) {
  return rows.map(row => `${row.kind} ${row.event?.id ?? row.date}`);
}

beforeEach(() => {
  vi.stubEnv('TZ', 'UTC');
});
afterEach(() => vi.unstubAllEnvs());

test('a retreat in progress is under today, and the next class is next up', () => {
  const rows = buildUpcomingRows([retreat, buildEvent({ id: 'class' })], NOW, null);

  expect(describeRows(rows)).toEqual([
    'heading 2027-03-01',
    'event retreat',
    'heading 2027-03-04',
    'nextUp class',
  ]);
});

test('an unpaid hold is never next up', () => {
  const hold = buildEvent({ id: 'hold', booking: { status: 'pending_payment' } });

  const rows = buildUpcomingRows([hold, buildEvent({ id: 'class', startHours: 74 })], NOW, null);

  expect(describeRows(rows)).toEqual(['heading 2027-03-04', 'event hold', 'nextUp class']);
});

test('days stay in order when a later start is on an earlier date at its venue', () => {
  const tokyo = buildEvent({ id: 'tokyo', startHours: 38, startLocal: '2027-03-03T08:00' });
  const newYork = buildEvent({ id: 'newYork', startHours: 40, startLocal: '2027-03-02T20:00' });

  const rows = buildUpcomingRows([tokyo, newYork], NOW, null);

  expect(describeRows(rows)).toEqual([
    'heading 2027-03-02',
    'event newYork',
    'heading 2027-03-03',
    'nextUp tokyo',
  ]);
});

test('a selected day without events gets an empty section', () => {
  const rows = buildUpcomingRows([buildEvent()], NOW, '2027-03-02');

  expect(describeRows(rows).slice(0, 2)).toEqual(['heading 2027-03-02', 'emptyDay 2027-03-02']);
});

test('a selected day within a retreat lists the retreat', () => {
  const rows = buildUpcomingRows([retreat], NOW, '2027-03-05');

  expect(describeRows(rows).slice(2)).toEqual(['heading 2027-03-05', 'event retreat']);
});

test('a selected day within a cancelled retreat is empty', () => {
  const rows = buildUpcomingRows([{ ...retreat, status: 'cancelled' }], NOW, '2027-03-05');

  expect(describeRows(rows).slice(2)).toEqual(['heading 2027-03-05', 'emptyDay 2027-03-05']);
});

test('past events are grouped by month', () => {
  const events = [-5, -24, -48].map(startHours =>
    buildEvent({ id: String(startHours), startHours }),
  );

  expect(describeRows(buildPastRows(events))).toEqual([
    'heading 2027-03-01',
    'event -5',
    'heading 2027-02-01',
    'event -24',
    'event -48',
  ]);
});
