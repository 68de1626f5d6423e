import {
  eventInputSchema,
  formatPlainAmount,
  parsePrice,
  type EventInput,
  type Venue,
  type YogaEvent,
  type YogaStyle,
} from '@unfurl/contract';
import { ValidationError } from 'yup';
import { addCalendarDays } from './calendarDates';
import {
  findNextWeeklyDate,
  moveStart,
  replaceWallDate,
  type EventFormTimes,
} from './eventFormTimes';
import { getWallDate } from './times';
import type { VenuePin } from './venuePins';

const DEFAULT_CAPACITY = 12;
// A host name with a dot, such as "zoom.us/j/1" or "meet.example.com:8443".
const SCHEMELESS_URL_PATTERN = /^[^\s/:@.]+(\.[^\s/:@.]+)+(:\d+)?([/?#]|$)/;

interface VenueValues {
  venueName: string;
  address: string;
  addressPrivate: boolean;
  /** Null lets the server geocode `address`. */
  pin: VenuePin | null;
}

type DirectField =
  'title' | 'type' | 'styles' | 'timezone' | 'mode' | 'currency' | 'description' | 'imageUrl';

export interface EventFormValues
  extends Pick<EventInput, DirectField>, EventFormTimes, VenueValues {
  onlineUrl: string;
  capacity: string;
  price: string;
  /** While false, `timezone` follows the venue. */
  isTimezoneChosen: boolean;
  /** While false, `currency` follows the venue. */
  isCurrencyChosen: boolean;
}

export type EventFieldName = keyof EventFormValues;
export type EventFormErrors = Partial<Record<EventFieldName, string>>;

/** Maps each field of `EventInput` that has another name in the form. */
export const FORM_FIELD_NAMES: Record<string, EventFieldName> = {
  priceMinor: 'price',
  lat: 'address',
  lng: 'address',
};

interface NewEventOptions {
  today: string;
  timezone: string;
  teacherStyles: YogaStyle[];
}

export function createNewEventValues({
  today,
  timezone,
  teacherStyles,
}: NewEventOptions): EventFormValues {
  const tomorrow = addCalendarDays(today, 1);
  return {
    title: '',
    type: 'class',
    styles: teacherStyles.length === 1 ? teacherStyles : [],
    startAt: `${tomorrow}T18:00`,
    endAt: `${tomorrow}T19:00`,
    repeatWeeklyUntil: null,
    timezone,
    isTimezoneChosen: false,
    mode: 'in_person',
    venueName: '',
    address: '',
    addressPrivate: false,
    pin: null,
    onlineUrl: '',
    capacity: String(DEFAULT_CAPACITY),
    price: '',
    currency: 'USD',
    isCurrencyChosen: false,
    description: '',
    imageUrl: null,
  };
}

export function toVenueValues(venue: Venue | YogaEvent): VenueValues {
  const { lat, lng, addressPrivate } = venue;
  const address = venue.address ?? '';
  const pin = lat === null || lng === null ? null : { lat, lng, address };
  return { venueName: venue.venueName ?? '', address, addressPrivate, pin };
}

/** `lastStartLocal` is the start of the last date in the event's series. */
export function toFormValues(event: YogaEvent, lastStartLocal = event.startLocal): EventFormValues {
  const { title, type, styles, timezone, mode, currency, description, imageUrl } = event;
  const isDraftSeries = event.status === 'draft' && lastStartLocal !== event.startLocal;
  return {
    title,
    type,
    styles,
    startAt: event.startLocal,
    endAt: event.endLocal,
    repeatWeeklyUntil: isDraftSeries ? getWallDate(lastStartLocal) : null,
    timezone,
    isTimezoneChosen: true,
    mode,
    ...toVenueValues(event),
    onlineUrl: event.onlineUrl ?? '',
    capacity: String(event.capacity),
    price: formatPlainAmount(event.priceMinor, currency),
    currency,
    isCurrencyChosen: true,
    description,
    imageUrl,
  };
}

/** Copies `event` to the next future date with the same weekday and time. */
export function createDuplicateValues(event: YogaEvent, today: string): EventFormValues {
  const values = toFormValues(event);
  const date = findNextWeeklyDate(getWallDate(values.startAt), today);
  return { ...values, ...moveStart(values, replaceWallDate(values.startAt, date)) };
}

function addUrlScheme(text: string): string {
  const url = text.trim();
  return SCHEMELESS_URL_PATTERN.test(url) ? `https://${url}` : url;
}

/** Omits the fields of the other mode: they are hidden, so their errors could not be corrected. */
function selectLocationInput(values: EventFormValues): Partial<EventInput> {
  const { venueName, address, addressPrivate, pin } = values;
  return values.mode === 'online'
    ? {
        venueName: null,
        address: null,
        addressPrivate: false,
        onlineUrl: addUrlScheme(values.onlineUrl),
      }
    : { venueName, address, addressPrivate, lat: pin?.lat, lng: pin?.lng, onlineUrl: null };
}

/** Returns the request body, or the first message of each invalid field. */
export function parseEventForm(
  values: EventFormValues,
): { input: EventInput } | { errors: EventFormErrors } {
  const price = parsePrice(values.price, values.currency);
  const errors: EventFormErrors = 'error' in price ? { price: price.error } : {};
  try {
    const body = { ...values, ...selectLocationInput(values), ...price };
    return {
      input: eventInputSchema.validateSync(body, { abortEarly: false, stripUnknown: true }),
    };
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    for (const { path = '', message } of error.inner) {
      errors[FORM_FIELD_NAMES[path] ?? (path as EventFieldName)] ??= message;
    }
    return { errors };
  }
}
