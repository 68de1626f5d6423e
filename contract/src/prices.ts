import { CURRENCIES, MAX_PRICE_MINOR, type Currency } from './currencies.ts';

// Constructing an Intl formatter costs far more than using one, and every list row needs one.
const moneyFormatters = new Map<string, Intl.NumberFormat>();

/** Formats an amount as "$24" or "$24.50". `locale` defaults to the device's. */
export function formatMoney(amountMinor: number, currency: Currency, locale?: string): string {
  const { exponent } = CURRENCIES[currency];
  const amount = amountMinor / 10 ** exponent;
  const fractionDigits = Number.isInteger(amount) ? 0 : exponent;
  const cacheKey = `${locale}:${currency}:${fractionDigits}`;
  let formatter = moneyFormatters.get(cacheKey);
  if (!formatter) {
    formatter = new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
    moneyFormatters.set(cacheKey, formatter);
  }
  return formatter.format(amount);
}

/** Returns the message for a price that cannot be charged, or null for a valid one. */
export function findPriceError(priceMinor: number, currency: Currency): string | null {
  const { minimumMinor } = CURRENCIES[currency];
  if (priceMinor !== 0 && priceMinor < minimumMinor) {
    return `Charge at least ${formatMoney(minimumMinor, currency)}, or make it free`;
  }
  if (priceMinor > MAX_PRICE_MINOR) {
    return `Charge at most ${formatMoney(MAX_PRICE_MINOR, currency)}`;
  }
  return null;
}
