import { CURRENCIES, type Currency } from './currencies.ts';
import { findPriceError } from './prices.ts';

export type ParsedPrice = { priceMinor: number } | { error: string };

// Such as 12, 12.5 and 12,50.
const PLAIN_PATTERN = /^(\d*)(?:[.,](\d*))?$/;
// Such as 1,400.00, 1.400,00, 1 400 and 1,40,000. The two kinds of separator must differ.
const GROUPED_PATTERN = /^([1-9]\d{0,2}([., '’])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d*))?$/;
// Such as € and US$ before the amount, and € and 円 after it.
const SYMBOL_PATTERN = /^[A-Z]{0,2}[$£¥฿\u20A0-\u20BF]|[$£¥฿円\u20A0-\u20BF]$/;

const CURRENCIES_BY_SYMBOL: Record<string, Currency[]> = {
  $: ['AUD', 'CAD', 'CLP', 'COP', 'HKD', 'MXN', 'NZD', 'SGD', 'TWD', 'USD'],
  NT$: ['TWD'],
  R$: ['BRL'],
  '£': ['GBP'],
  '¥': ['JPY'],
  円: ['JPY'],
  '฿': ['THB'],
  '€': ['EUR'],
  '₡': ['CRC'],
  '₩': ['KRW'],
  '₪': ['ILS'],
  '₱': ['PHP'],
  '₹': ['INR'],
};

/** A symbol may follow the first letters of the currency's code, as in A$ and JP¥. */
function isSymbolOf(symbol: string, currency: Currency): boolean {
  const bareSymbol = currency.startsWith(symbol.slice(0, -1)) ? symbol.slice(-1) : symbol;
  return CURRENCIES_BY_SYMBOL[bareSymbol]?.includes(currency) ?? false;
}

/** Reads a price as a person types it. */
export function parsePrice(text: string, currency: Currency): ParsedPrice {
  const { exponent } = CURRENCIES[currency];
  const priceText = text.normalize('NFKC').toUpperCase().replace(currency, '').trim();
  const [symbol = ''] = SYMBOL_PATTERN.exec(priceText) ?? [];
  if (symbol && !isSymbolOf(symbol, currency)) {
    return { error: `This price is in ${currency}. Remove “${symbol}”, or change the currency` };
  }

  // The dash of "12,-" stands for no decimals.
  const amountText = priceText
    .replace(symbol, '')
    .trim()
    .replace(/[.,][-–]$/, '');
  if (amountText === 'FREE') return { priceMinor: 0 };

  const plain = PLAIN_PATTERN.exec(amountText);
  const grouped = GROUPED_PATTERN.exec(amountText);
  if (!/\d/.test(amountText) || (!plain && !grouped)) {
    return { error: 'Enter a price in digits, or 0 for a free event' };
  }

  const wholeDigits = (grouped?.[1] ?? plain?.[1] ?? '').replace(/\D/g, '');
  if (plain && grouped && exponent > 0) {
    return {
      error: `“${amountText}” could mean thousands or decimals. Type ${wholeDigits}, or use two decimal places`,
    };
  }

  const fractionDigits = ((grouped ? grouped[3] : plain?.[2]) ?? '').replace(/0+$/, '');
  if (fractionDigits.length > exponent) {
    return {
      error: `${currency} prices have ${exponent === 0 ? 'no' : 'at most two'} decimal places`,
    };
  }

  const priceMinor = Number(wholeDigits + fractionDigits.padEnd(exponent, '0'));
  const error = findPriceError(priceMinor, currency);
  return error ? { error } : { priceMinor };
}

/** Formats an amount without symbol or grouping, such as "24" or "24.50". `parsePrice` inverts it. */
export function formatPlainAmount(amountMinor: number, currency: Currency): string {
  const { exponent } = CURRENCIES[currency];
  return (amountMinor / 10 ** exponent).toFixed(exponent).replace(/\.00$/, '');
}
