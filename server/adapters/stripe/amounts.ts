// Stripe counts the Icelandic króna in hundredths. Every other currency of ours matches ISO 4217.
function getUnitFactor(currency: string): number {
  return currency.toUpperCase() === 'ISK' ? 100 : 1;
}

export function toStripeAmount(amountMinor: number, currency: string): number {
  return amountMinor * getUnitFactor(currency);
}

export function fromStripeAmount(stripeAmount: number, currency: string): number {
  return stripeAmount / getUnitFactor(currency);
}
