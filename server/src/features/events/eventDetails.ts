import type { EventInput, GeoPoint, YogaEvent } from '@unfurl/contract';
import type { Queryable } from '../../db/database.ts';
import { createFieldError } from '../../http/httpError.ts';
import { resolvePhotoId } from '../photos/photoUrls.ts';
import { findNearestTown } from '../places/findNearestTown.ts';
import { geocodeAddress } from '../places/geocodeAddress.ts';
import type { ActiveTeacher } from '../teachers/requireTeacher.ts';
import { resolveEventTimes, type TimeDetails } from './eventTimes.ts';

type LocationDetails = Pick<
  YogaEvent,
  'mode' | 'venueName' | 'locality' | 'address' | 'addressPrivate' | 'lat' | 'lng' | 'onlineUrl'
>;

/** Everything that a teacher edits. An edit of a series copies each changed property as a whole. */
export interface EventDetails extends Pick<
  EventInput,
  'title' | 'type' | 'styles' | 'capacity' | 'description'
> {
  times: TimeDetails;
  location: LocationDetails;
  price: Pick<YogaEvent, 'priceMinor' | 'currency'>;
  photoId: string | null;
}

const ONLINE_LOCATION = {
  mode: 'online',
  venueName: null,
  locality: null,
  address: null,
  addressPrivate: false,
  lat: null,
  lng: null,
} as const;

async function resolvePoint(
  db: Queryable,
  teacher: ActiveTeacher,
  input: EventInput,
): Promise<GeoPoint> {
  const { lat, lng, address } = input;
  if (lat !== null && lng !== null) return { lat, lng };
  const place = await geocodeAddress(db, address ?? '', teacher.primaryPoint);
  if (place) return { lat: place.lat, lng: place.lng };
  throw createFieldError('address', 'We cannot find this address. Add its town, or place the pin.');
}

async function resolveLocation(
  db: Queryable,
  teacher: ActiveTeacher,
  input: EventInput,
): Promise<LocationDetails> {
  if (input.mode === 'online') return { ...ONLINE_LOCATION, onlineUrl: input.onlineUrl };
  const point = await resolvePoint(db, teacher, input);
  const town = await findNearestTown(db, point);
  return {
    mode: 'in_person',
    venueName: input.venueName || null,
    locality: town?.name ?? null,
    address: input.address || null,
    addressPrivate: input.addressPrivate,
    ...point,
    onlineUrl: null,
  };
}

export async function resolveEventDetails(
  db: Queryable,
  teacher: ActiveTeacher,
  input: EventInput,
): Promise<EventDetails> {
  const { title, type, styles, capacity, description, priceMinor, currency } = input;
  return {
    title,
    type,
    styles,
    capacity,
    description,
    times: resolveEventTimes(input),
    location: await resolveLocation(db, teacher, input),
    price: { priceMinor, currency },
    photoId: await resolvePhotoId(db, teacher.id, input.imageUrl, 'imageUrl'),
  };
}
