import * as yup from 'yup';
import { parseEnvironment, type Environment } from '../../src/settings.ts';

export interface StripeSettings {
  secretKey: string;
  webhookSecret: string;
  countries: [string, ...string[]];
}

const REQUIRED_MESSAGE = '${path} is not set, but another STRIPE_ setting is';

const environmentSchema = yup.object({
  STRIPE_SECRET_KEY: yup
    .string()
    .matches(
      /^[sr]k_(live|test)_\S+$/,
      '${path} must be a secret key (sk_…) or a restricted key (rk_…)',
    )
    .required(REQUIRED_MESSAGE),
  STRIPE_WEBHOOK_SECRET: yup
    .string()
    .matches(/^whsec_\S+$/, '${path} must start with whsec_')
    .required(REQUIRED_MESSAGE),
  STRIPE_COUNTRIES: yup
    .string()
    .trim()
    .uppercase()
    .matches(/^[A-Z]{2}( *, *[A-Z]{2})*$/, '${path} must be country codes such as DE,AT,CH')
    .required(REQUIRED_MESSAGE),
});

/** Returns null when none of the Stripe variables is set. */
export function readStripeSettings(environment: Environment): StripeSettings | null {
  if (!Object.keys(environmentSchema.fields).some(name => environment[name])) return null;
  const values = parseEnvironment(environmentSchema, environment);
  return {
    secretKey: values.STRIPE_SECRET_KEY,
    webhookSecret: values.STRIPE_WEBHOOK_SECRET,
    countries: values.STRIPE_COUNTRIES.split(/ *, */) as StripeSettings['countries'],
  };
}
