import * as yup from 'yup';
import type { Currency } from './currencies.ts';
import type { PayoutStatus } from './teachers.ts';

/** The server's page that payout onboarding opens when it ends, finished or not. */
export const PAYOUT_RETURN_PATH = '/payouts/return';

export interface PayoutCountry {
  /** ISO 3166-1 alpha-2. */
  code: string;
  name: string;
}

/** The response of `GET /me/payouts`. */
export interface PayoutAccount {
  status: PayoutStatus;
  /** With `pending`: true when the teacher must finish onboarding, false during a review. */
  needsDetails: boolean;
  /** The account's country code or, before there is an account, the suggested one. */
  country: string;
  countries: PayoutCountry[];
}

/** The response of `POST /me/payouts`. The URL works once and expires within minutes. */
export interface OnboardingLink {
  url: string;
  opensIn: 'webview' | 'browser';
}

/** An item of `GET /me/takings`: the payments in one currency for one month's events. */
export interface MonthlyTakings {
  /** Such as `2027-03`, in each event's own time zone. */
  month: string;
  currency: Currency;
  paymentCount: number;
  paidMinor: number;
  /** Refunded, owed as a refund, or disputed. */
  returnedMinor: number;
}

const COUNTRY_MESSAGE = 'Choose a country from the list';

/** The optional body of `POST /me/payouts`. */
export const payoutSetupSchema = yup.object({
  country: yup
    .string()
    .typeError(COUNTRY_MESSAGE)
    .matches(/^[A-Z]{2}$/, COUNTRY_MESSAGE),
});

export type PayoutSetupInput = yup.InferType<typeof payoutSetupSchema>;
