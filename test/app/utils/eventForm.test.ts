import { CURRENCIES, CURRENCY_CODES, MAX_PRICE_MINOR } from '@unfurl/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getEditLimits, isEventMove } from '../../../src/utils/eventEdits';
import {
  createDuplicateValues,
  createNewEventValues,
  parseEventForm,
  toFormValues,
} from '../../../src/utils/eventForm';
import { isPinForAddress } from '../../../src/utils/venuePins';

const EVENT = {
  title: 'Slow flow',
  type: 'class',
  styles: ['vinyasa'],
  status: 'published',
  startAt: '2027-03-16T17:30:00.000Z',
  endAt: '2027-03-16T18:45:00.000Z',
  startLocal: '2027-03-16T18:30',
  endLocal: '2027-03-16T19:45',
  timezone: 'Europe/Berlin',
  mode: 'in_person',
  venueName: 'Fern Studio',
  address: 'Torstraße 1, Berlin',
  addressPrivate: true,
  lat: 52.52,
  lng: 13.405,
  onlineUrl: null,
  capacity: 12,
  bookedCount: 3,
  placesLeft: 8,
  priceMinor: 1850,
  currency: 'EUR',
  description: 'An unhurried hour.',
  imageUrl: null,
};

function parseEdits(edits) {
  return parseEventForm({ ...toFormValues(EVENT), ...edits });
}

test('an unedited form gives back the event’s own fields', () => {
  const { startAt, endAt, repeatWeeklyUntil, ...otherFields } = parseEdits({}).input;
  expect([startAt, endAt, repeatWeeklyUntil]).toEqual([EVENT.startLocal, EVENT.endLocal, null]);
  expect(EVENT).toMatchObject(otherFields);
});

test('saving again changes no price in any currency', () => {
  const prices = fc.constantFrom(...CURRENCY_CODES).chain(currency =>
    fc.record({
      currency: fc.constant(currency),
      priceMinor: fc.integer({ min: CURRENCIES[currency].minimumMinor, max: MAX_PRICE_MINOR }),
    }),
  );
  fc.assert(
    fc.property(prices, price => {
      expect(parseEventForm(toFormValues({ ...EVENT, ...price })).input).toMatchObject(price);
    }),
  );
});

test('a new form needs only a title, an address and a price', () => {
  const values = createNewEventValues({
    today: '2027-03-01',
    timezone: 'Europe/Berlin',
    teacherStyles: ['yin'],
  });
  expect(Object.keys(parseEventForm(values).errors).sort()).toEqual(['address', 'price', 'title']);
});

test('an ambiguous price gets the message that names the cause', () => {
  expect(parseEdits({ price: '1.400' }).errors.price).toContain('thousands or decimals');
});

test.each(['', 'ten', '0', '501'])('a capacity of "%s" is a field error', capacity => {
  expect(parseEdits({ capacity }).errors).toEqual({ capacity: 'Enter a number from 1 to 500' });
});

test.each([
  [' zoom.us/j/1?pwd=a.b ', 'https://zoom.us/j/1?pwd=a.b'],
  ['meet.example.com:8443', 'https://meet.example.com:8443'],
  ['http://example.com/room', 'http://example.com/room'],
])('the link "%s" is saved as %s', (onlineUrl, expectedUrl) => {
  expect(parseEdits({ mode: 'online', onlineUrl }).input.onlineUrl).toBe(expectedUrl);
});

test.each(['zoom', 'mira@example.com', 'ftp://example.com', 'javascript:a.b'])(
  '"%s" is not accepted as a link',
  onlineUrl => {
    expect(parseEdits({ mode: 'online', onlineUrl }).errors).toHaveProperty('onlineUrl');
  },
);

test('an online event sends nothing of the hidden venue', () => {
  expect(parseEdits({ mode: 'online', onlineUrl: 'zoom.us/j/1' }).input).toMatchObject({
    venueName: null,
    address: null,
    lat: null,
    lng: null,
  });
});

test.each([
  ['draft', '2027-04-06'],
  ['published', null],
])('a %s series opens with the repeat date %s', (status, expectedDate) => {
  expect(toFormValues({ ...EVENT, status }, '2027-04-06T18:30').repeatWeeklyUntil).toBe(
    expectedDate,
  );
});

test.each([
  ['2027-03-01', '2027-03-23'],
  ['2027-04-06', '2027-04-13'],
])('a duplicate made on %s is set for %s', (today, expectedDate) => {
  expect(createDuplicateValues(EVENT, today)).toMatchObject({
    startAt: `${expectedDate}T18:30`,
    endAt: `${expectedDate}T19:45`,
  });
});

test.each([
  ['Torstraße 1, Berlin, 2nd floor', true],
  ['Oranienstraße 25, Berlin', false],
])('a pin is kept for the edited address "%s": %s', (address, isKept) => {
  expect(isPinForAddress(toFormValues(EVENT).pin, address)).toBe(isKept);
});

test.each([
  [{ title: 'Slower flow', venueName: 'The Fern' }, false],
  [{ endAt: '2027-03-16T20:00' }, true],
  [{ timezone: 'Europe/Lisbon' }, true],
  [{ address: 'Oranienstraße 25, Berlin', pin: null }, true],
])('the edit %j moves the event: %s', (edits, isMove) => {
  expect(isEventMove(EVENT, parseEdits(edits).input)).toBe(isMove);
});

test('a live hold counts as a taken seat', () => {
  expect(getEditLimits(EVENT, new Date('2027-03-01')).takenSeatCount).toBe(4);
});

test('a draft whose start has passed can still be moved', () => {
  expect(getEditLimits({ ...EVENT, status: 'draft' }, new Date('2027-04-01')).hasStarted).toBe(
    false,
  );
});
