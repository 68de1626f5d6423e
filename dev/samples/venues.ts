import type { EventInput, GeoPoint } from '@unfurl/contract';

export const SAMPLE_TIME_ZONE = 'America/Los_Angeles';

export const CITIES = {
  'San Francisco': { lat: 37.7749, lng: -122.4194 },
  Oakland: { lat: 37.8044, lng: -122.2708 },
  Berkeley: { lat: 37.8716, lng: -122.2728 },
  Sausalito: { lat: 37.8591, lng: -122.4853 },
  'Palo Alto': { lat: 37.4419, lng: -122.143 },
  'Half Moon Bay': { lat: 37.4636, lng: -122.4286 },
} satisfies Record<string, GeoPoint>;

export const VENUES = {
  fern: {
    venueName: 'Fern Room',
    address: '820 Valencia Street, San Francisco',
    lat: 37.7596,
    lng: -122.4215,
  },
  loft: {
    venueName: 'Hayes Loft',
    address: '430 Hayes Street, San Francisco',
    lat: 37.7768,
    lng: -122.4237,
  },
  sunset: {
    venueName: 'Driftwood Studio',
    address: '4100 Judah Street, San Francisco',
    lat: 37.7604,
    lng: -122.5062,
  },
  park: {
    venueName: 'Dolores Park',
    address: '19th and Dolores Streets, San Francisco',
    lat: 37.7598,
    lng: -122.4271,
  },
  lake: {
    venueName: 'Lakeside Hall',
    address: '550 Grand Avenue, Oakland',
    lat: 37.809,
    lng: -122.2497,
  },
  nest: {
    venueName: 'The Nest',
    address: '4800 Telegraph Avenue, Oakland',
    lat: 37.8352,
    lng: -122.2628,
  },
  shala: {
    venueName: 'Cedar Shala',
    address: '1600 Shattuck Avenue, Berkeley',
    lat: 37.8782,
    lng: -122.2692,
  },
  home: {
    venueName: 'Garden studio',
    address: '2900 Hillegass Avenue, Berkeley',
    lat: 37.8572,
    lng: -122.2561,
    addressPrivate: true,
  },
  bay: {
    venueName: 'Dunphy Park',
    address: '1605 Bridgeway, Sausalito',
    lat: 37.8615,
    lng: -122.4883,
  },
  forge: {
    venueName: 'The Forge',
    address: '440 Emerson Street, Palo Alto',
    lat: 37.4451,
    lng: -122.1632,
  },
  barn: {
    venueName: 'Coastside Barn',
    address: '700 Main Street, Half Moon Bay',
    lat: 37.4611,
    lng: -122.4296,
  },
  lodge: {
    venueName: 'Redwood Lodge',
    address: '900 Panoramic Highway, Mill Valley',
    lat: 37.9095,
    lng: -122.5769,
  },
  online: { mode: 'online', onlineUrl: 'https://video.unfurl.example/class' },
} satisfies Record<string, Partial<EventInput>>;
