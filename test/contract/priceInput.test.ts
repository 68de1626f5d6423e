import {
  CURRENCIES,
  CURRENCY_CODES,
  formatMoney,
  formatPlainAmount,
  MAX_PRICE_MINOR,
  parsePrice,
} from '@unfurl/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';

test.each([
  ['12,50', 'EUR', 1250],
  ['12.50', 'EUR', 1250],
  ['12.5', 'EUR', 1250],
  ['19.99', 'USD', 1999],
  ['1.400,00', 'EUR', 140000],
  ['1,400.00', 'USD', 140000],
  ['1 400', 'EUR', 140000],
  ['1’400.50', 'CHF', 140050],
  ['1,40,000', 'INR', 14000000],
  [' € 15 ', 'EUR', 1500],
  ['15 eur', 'EUR', 1500],
  ['US$24', 'USD', 2400],
  ['R$ 80', 'BRL', 8000],
  ['15,- €', 'EUR', 1500],
  ['1500', 'JPY', 1500],
  ['1,500', 'JPY', 1500],
  ['１５００円', 'JPY', 1500],
  ['4500', 'HUF', 450000],
  ['0', 'USD', 0],
  ['Free', 'USD', 0],
] as const)('%j in %s is %i minor units', (text, currency, priceMinor) => {
  expect(parsePrice(text, currency)).toEqual({ priceMinor });
});

test.each([
  ['1.400', 'EUR', /thousands or decimals/],
  ['1,400', 'USD', /thousands or decimals/],
  ['1500.5', 'JPY', /no decimal places/],
  ['12.3456', 'USD', /two decimal places/],
  ['€1.400,00', 'THB', /in THB. Remove “€”/],
  ['US$24', 'AUD', /in AUD/],
  ['0.20', 'USD', /at least/],
  ['9999999', 'USD', /at most/],
  ['-5', 'USD', /in digits/],
  ['1.2.3', 'USD', /in digits/],
  ['10k', 'USD', /in digits/],
  ['', 'USD', /in digits/],
] as const)('%j in %s is refused with its cause', (text, currency, expectedMessage) => {
  expect(parsePrice(text, currency)).toEqual({ error: expect.stringMatching(expectedMessage) });
});

test('saving a displayed price again changes nothing', () => {
  const prices = fc.constantFrom(...CURRENCY_CODES).chain(currency =>
    fc.record({
      currency: fc.constant(currency),
      priceMinor: fc.integer({ min: CURRENCIES[currency].minimumMinor, max: MAX_PRICE_MINOR }),
    }),
  );
  fc.assert(
    fc.property(prices, ({ currency, priceMinor }) => {
      expect(parsePrice(formatPlainAmount(priceMinor, currency), currency)).toEqual({ priceMinor });
    }),
  );
});

test.each([
  [1500, 'JPY', '¥1,500'],
  [2400, 'USD', '$24'],
  [2450, 'USD', '$24.50'],
  [450000, 'HUF', 'HUF\u00a04,500'],
] as const)('%i minor units of %s are shown as %s', (amountMinor, currency, expectedText) => {
  expect(formatMoney(amountMinor, currency, 'en-US')).toBe(expectedText);
});
