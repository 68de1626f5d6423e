import * as yup from 'yup';
import { CURRENCY_CODES, isCurrency } from './currencies.ts';
import { EVENT_MODES, EVENT_TYPES } from './events.ts';
import {
  createBooleanField,
  createDateField,
  createEnumField,
  createEnumListField,
  createIntegerField,
  createTextField,
  createTimeZoneField,
  isCalendarDate,
} from './fields.ts';
import { latitudeField, longitudeField } from './geo.ts';
import { photoUrlField } from './photos.ts';
import { findPriceError } from './prices.ts';
import { YOGA_STYLES } from './styles.ts';

export const MAX_TITLE_LENGTH = 80;
export const MAX_DESCRIPTION_LENGTH = 4000;
const MAX_CAPACITY = 500;
export const MAX_EVENT_DAYS = 30;
export const MAX_SERIES_WEEKS = 26;
export const MAX_CANCELLATION_NOTE_LENGTH = 500;

const TIME_OF_DAY_PATTERN =
  /^T([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d{1,9})?)?(Z|[+-](0\d|1[0-4]):[0-5]\d)?$/;

// A host cannot end in a colon, which refuses a link that was pasted after a typed "https://".
const LINK_PATTERN = /^https?:\/\/[^\s/?#]*[^\s/?#:]([/?#]\S*)?$/i;

/** An instant when it ends in an offset or `Z`; otherwise a wall time in the event's zone. */
function createDateTimeField(requiredMessage: string): yup.StringSchema<string> {
  const message = 'Enter a date and time such as 2027-03-16T18:30';
  return yup
    .string()
    .typeError(message)
    .required(requiredMessage)
    .test('date-time', message, value => {
      if (!value) return true;
      return isCalendarDate(value.slice(0, 10)) && TIME_OF_DAY_PATTERN.test(value.slice(10));
    });
}

/**
 * The body of `POST /events`. `PATCH /events/:id` takes any of its fields, and `scope`. The server
 * adds the rules that need zone data.
 */
export const eventInputSchema = yup.object({
  title: createTextField({ noun: 'a title', min: 3, max: MAX_TITLE_LENGTH }).required(
    'Enter a title',
  ),
  type: createEnumField(EVENT_TYPES).required('Choose a type'),
  styles: createEnumListField(YOGA_STYLES)
    .min(1, 'Choose at least one style')
    .required('Choose at least one style'),
  startAt: createDateTimeField('Choose when it starts'),
  endAt: createDateTimeField('Choose when it ends'),
  timezone: createTimeZoneField().required('Choose a time zone'),
  mode: createEnumField(EVENT_MODES).required('Choose in person or online'),
  venueName: createTextField({ noun: 'a venue name', max: 120 }).nullable().default(null),
  address: createTextField({ noun: 'an address', max: 300 })
    .nullable()
    .default(null)
    .test('required', 'Enter the address', (address, { parent }) => {
      const hasNamedPin = Boolean(parent.venueName) && parent.lat != null;
      return parent.mode !== 'in_person' || Boolean(address) || hasNamedPin;
    }),
  addressPrivate: createBooleanField().default(false),
  lat: latitudeField.nullable().default(null),
  lng: longitudeField
    .nullable()
    .default(null)
    .test(
      'pair',
      'Send lat and lng together',
      (lng, { parent }) => (lng === null) === (parent.lat === null),
    ),
  onlineUrl: createTextField({ noun: 'a link', max: 2000 })
    .nullable()
    .default(null)
    .when('mode', {
      is: 'online',
      then: field =>
        field.required('Enter the link that students join with').matches(LINK_PATTERN, {
          message: 'Enter a link that starts with https://',
          excludeEmptyString: true,
        }),
    }),
  capacity: createIntegerField(1, MAX_CAPACITY).required('Enter how many places there are'),
  priceMinor: yup
    .number()
    .typeError('Enter a price')
    .integer('This price has too many decimal places')
    .required('Enter a price, or 0 for a free event')
    .test('chargeable', (priceMinor, { parent, createError }) => {
      const message = isCurrency(parent.currency) && findPriceError(priceMinor, parent.currency);
      return message ? createError({ message }) : true;
    }),
  currency: createEnumField(CURRENCY_CODES).uppercase().required('Choose a currency'),
  description: createTextField({
    noun: 'a description',
    max: MAX_DESCRIPTION_LENGTH,
    multiline: true,
  }).default(''),
  imageUrl: photoUrlField.default(null),
  /** Makes a weekly series. Patching it on a draft replaces the later drafts; null removes them. */
  repeatWeeklyUntil: createDateField().nullable(),
});

export type EventInput = yup.InferType<typeof eventInputSchema>;

const SERIES_SCOPES = ['single', 'following'] as const;

/** `following` extends a call to the later dates of the event's series. */
export type SeriesScope = (typeof SERIES_SCOPES)[number];

export const seriesScopeSchema = yup.object({
  scope: createEnumField(SERIES_SCOPES).default('single'),
});

/** The optional body of `POST /events/:id/cancel`. Cancelling a draft removes it from Studio. */
export const eventCancellationSchema = seriesScopeSchema.shape({
  note: createTextField({ noun: 'a note', max: MAX_CANCELLATION_NOTE_LENGTH, multiline: true })
    .nullable()
    .default(null),
});

export type EventCancellation = yup.InferType<typeof eventCancellationSchema>;
