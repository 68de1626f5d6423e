export interface CurrencyRule {
  name: string;
  /** ISO 4217 decimal places. Intl's differ for HUF, IDR and COP, so they are never used. */
  exponent: 0 | 2;
  /** The lowest price above zero, in minor units, that the card processor charges. */
  minimumMinor: number;
}

export const MAX_PRICE_MINOR = 99_999_999;

// Where the processor publishes no minimum, the value is about one US dollar.
export const CURRENCIES = {
  AED: { name: 'UAE dirham', exponent: 2, minimumMinor: 200 },
  AUD: { name: 'Australian dollar', exponent: 2, minimumMinor: 50 },
  BRL: { name: 'Brazilian real', exponent: 2, minimumMinor: 50 },
  CAD: { name: 'Canadian dollar', exponent: 2, minimumMinor: 50 },
  CHF: { name: 'Swiss franc', exponent: 2, minimumMinor: 50 },
  CLP: { name: 'Chilean peso', exponent: 0, minimumMinor: 1000 },
  COP: { name: 'Colombian peso', exponent: 2, minimumMinor: 400_000 },
  CRC: { name: 'Costa Rican colón', exponent: 2, minimumMinor: 50_000 },
  CZK: { name: 'Czech koruna', exponent: 2, minimumMinor: 1500 },
  DKK: { name: 'Danish krone', exponent: 2, minimumMinor: 250 },
  EUR: { name: 'Euro', exponent: 2, minimumMinor: 50 },
  GBP: { name: 'Pound sterling', exponent: 2, minimumMinor: 30 },
  HKD: { name: 'Hong Kong dollar', exponent: 2, minimumMinor: 400 },
  HUF: { name: 'Hungarian forint', exponent: 2, minimumMinor: 17_500 },
  IDR: { name: 'Indonesian rupiah', exponent: 2, minimumMinor: 1_500_000 },
  ILS: { name: 'Israeli shekel', exponent: 2, minimumMinor: 400 },
  INR: { name: 'Indian rupee', exponent: 2, minimumMinor: 50 },
  ISK: { name: 'Icelandic króna', exponent: 0, minimumMinor: 150 },
  JPY: { name: 'Japanese yen', exponent: 0, minimumMinor: 50 },
  KRW: { name: 'South Korean won', exponent: 0, minimumMinor: 1400 },
  MXN: { name: 'Mexican peso', exponent: 2, minimumMinor: 1000 },
  MYR: { name: 'Malaysian ringgit', exponent: 2, minimumMinor: 200 },
  NOK: { name: 'Norwegian krone', exponent: 2, minimumMinor: 300 },
  NZD: { name: 'New Zealand dollar', exponent: 2, minimumMinor: 50 },
  PHP: { name: 'Philippine peso', exponent: 2, minimumMinor: 6000 },
  PLN: { name: 'Polish złoty', exponent: 2, minimumMinor: 200 },
  RON: { name: 'Romanian leu', exponent: 2, minimumMinor: 200 },
  SEK: { name: 'Swedish krona', exponent: 2, minimumMinor: 300 },
  SGD: { name: 'Singapore dollar', exponent: 2, minimumMinor: 50 },
  THB: { name: 'Thai baht', exponent: 2, minimumMinor: 1000 },
  TWD: { name: 'New Taiwan dollar', exponent: 2, minimumMinor: 3000 },
  USD: { name: 'US dollar', exponent: 2, minimumMinor: 50 },
  ZAR: { name: 'South African rand', exponent: 2, minimumMinor: 2000 },
} as const satisfies Record<string, CurrencyRule>;

export type Currency = keyof typeof CURRENCIES;

export const CURRENCY_CODES = Object.keys(CURRENCIES) as Currency[];

export function isCurrency(value: unknown): value is Currency {
  return CURRENCY_CODES.includes(value as Currency);
}
