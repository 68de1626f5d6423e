import * as yup from 'yup';
import { createBooleanField, createTextField } from './fields.ts';
import { latitudeField, longitudeField, type GeoPoint } from './geo.ts';
import { pageQuerySchema } from './paging.ts';

export const MAX_PLACE_QUERY_LENGTH = 300;

/** A neighbourhood has the precision `town`. */
export type PlacePrecision = 'address' | 'street' | 'postcode' | 'town' | 'region' | 'country';

export interface NamedPoint extends GeoPoint {
  name: string;
}

export interface Place extends NamedPoint {
  region: string | null;
  country: string;
  /** ISO 3166-1 alpha-2. */
  countryCode: string;
  timezone: string;
  precision: PlacePrecision;
}

/** The query of `GET /places`, which returns one page, best match first. */
export const placeQuerySchema = pageQuerySchema.pick(['limit']).shape(
  {
    q: createTextField({ noun: 'a place', max: MAX_PLACE_QUERY_LENGTH }).required('Enter a place'),
    lat: latitudeField.when('lng', ([lng], field) =>
      lng === undefined ? field : field.required('Send lat together with lng'),
    ),
    lng: longitudeField.when('lat', ([lat], field) =>
      lat === undefined ? field : field.required('Send lng together with lat'),
    ),
    townsOnly: createBooleanField().default(false),
  },
  [['lat', 'lng']],
);

export type PlaceQuery = yup.InferType<typeof placeQuerySchema>;

/** The query of `GET /places/nearest` and `GET /studio/venue-defaults`. */
export const pointQuerySchema = yup.object({
  lat: latitudeField.required('Enter a latitude'),
  lng: longitudeField.required('Enter a longitude'),
});
