import { PAYOUT_RETURN_PATH, type OnboardingLink, type PayoutSetupInput } from '@unfurl/contract';
import { hash } from 'node:crypto';
import sql from 'sql-template-tag';
import { createFieldError } from '../../http/httpError.ts';
import { getUser } from '../accounts/getUser.ts';
import { requireTeacher, type ActiveTeacher } from '../teachers/requireTeacher.ts';
import { requireProvider, type PaymentContext } from './paymentContext.ts';
import { getPayoutAccount } from './payoutAccount.ts';

/** Creates a provider account and links it, in place of any earlier one. Returns its id. */
async function createPayoutAccount(
  context: PaymentContext,
  teacher: ActiveTeacher,
  country: string,
): Promise<string> {
  const { email, displayName } = await getUser(context.db, teacher.id);
  // A provider refuses a key that returns with other parameters, so the key covers all of them.
  const keyParts = [teacher.id, teacher.payoutAccountId, email, displayName, country];
  const accountId = await requireProvider(context).createAccount({
    idempotencyKey: `account:${hash('sha256', JSON.stringify(keyParts))}`,
    email,
    displayName,
    country,
  });
  await context.db.query(sql`
    UPDATE teacher_profiles SET payout_account_id = ${accountId}, payout_country = ${country},
      payout_status = 'pending', payout_needs_details = true
    WHERE user_id = ${teacher.id} AND payout_account_id IS DISTINCT FROM ${accountId}`);
  return accountId;
}

/** Returns a new link to the provider's onboarding, creating the teacher's account if needed. */
export async function connectPayouts(
  context: PaymentContext,
  teacherId: string,
  input: PayoutSetupInput = {},
): Promise<OnboardingLink> {
  const teacher = await requireTeacher(context.db, teacherId);
  const provider = requireProvider(context);
  const account = await getPayoutAccount(context, teacherId);
  const country = input.country ?? account.country;

  // A provider account cannot change its country, so an unfinished one is replaced.
  const isNewCountry = country !== account.country;
  if (isNewCountry && !provider.countries.includes(country)) {
    throw createFieldError('country', 'Payouts are not available in this country yet');
  }
  if (isNewCountry && account.status !== 'none' && !account.needsDetails) {
    throw createFieldError('country', 'The country cannot change once your details are sent');
  }

  const reusableAccountId =
    account.status === 'none' || isNewCountry ? null : teacher.payoutAccountId;
  const accountId = reusableAccountId ?? (await createPayoutAccount(context, teacher, country));
  const returnUrl = context.settings.publicUrl + PAYOUT_RETURN_PATH;
  return {
    url: await provider.createOnboardingUrl(accountId, returnUrl),
    opensIn: provider.onboardingOpensIn,
  };
}
