import { DEFAULT_FILTERS } from '../../../src/screens/discover/search/filters.ts';

export const BERLIN = { name: 'Berlin', lat: 52.52, lng: 13.405 };

export function buildCriteria(fields = {}) {
  return {
    ...DEFAULT_FILTERS,
    place: null,
    text: '',
    today: '2027-03-01',
    timeZone: 'Europe/Berlin',
    ...fields,
  };
}
