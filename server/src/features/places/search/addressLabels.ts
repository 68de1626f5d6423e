const POSTCODE_LAST_COUNTRIES = ['AU', 'CA', 'GB', 'IE', 'IN', 'LK', 'NZ', 'SG', 'TH', 'US', 'ZA'];
const NUMBER_FIRST_COUNTRIES = [...POSTCODE_LAST_COUNTRIES, 'FR', 'LU', 'MY', 'PH'];

/** Returns "10117 Berlin" or "London E1". `postcode` may be empty. */
export function formatPostalTown(countryCode: string, postcode: string, town: string): string {
  const parts = POSTCODE_LAST_COUNTRIES.includes(countryCode) ? [town, postcode] : [postcode, town];
  return parts.join(' ').trim();
}

/** Returns "Torstraße 1" or "10 Glasgow Street". `number` may be empty. */
export function formatStreetLine(countryCode: string, number: string, street: string): string {
  const parts = NUMBER_FIRST_COUNTRIES.includes(countryCode) ? [number, street] : [street, number];
  return parts.join(' ').trim();
}
