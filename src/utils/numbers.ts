import { formatMoney, type Currency } from '@unfurl/contract';

const MIN_DISTANCE_KM = 0.1;

const numberFormatter = new Intl.NumberFormat(undefined, { maximumFractionDigits: 1 });

/** Groups digits and keeps at most one decimal, as the phone's locale has it. */
export function formatNumber(value: number): string {
  return numberFormatter.format(value);
}

/** "1 follower" or "1,204 followers". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** "4.2 km", and whole kilometres from 10. */
export function formatDistance(distanceKm: number): string {
  const rounded = distanceKm < 10 ? Math.max(distanceKm, MIN_DISTANCE_KM) : Math.round(distanceKm);
  return `${formatNumber(rounded)} km`;
}

export function formatPrice(priceMinor: number, currency: Currency): string {
  return priceMinor === 0 ? 'Free' : formatMoney(priceMinor, currency);
}
