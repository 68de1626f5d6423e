import type { GeoPoint, PayoutAccount } from '@unfurl/contract';
import sql from 'sql-template-tag';
import { findNearestTown } from '../places/findNearestTown.ts';
import { requireTeacher } from '../teachers/requireTeacher.ts';
import { logProviderError, requireProvider, type PaymentContext } from './paymentContext.ts';

const COUNTRY_NAMES = new Intl.DisplayNames('en-GB', { type: 'region' });

async function suggestCountry(context: PaymentContext, point: GeoPoint): Promise<string> {
  const { countries } = requireProvider(context);
  const town = await findNearestTown(context.db, point);
  return countries.find(code => code === town?.countryCode) ?? countries[0];
}

export async function refreshPayoutStatus(
  context: PaymentContext,
  accountId: string,
): Promise<void> {
  const { status, needsDetails } = await requireProvider(context).getAccount(accountId);
  await context.db.query(sql`
    UPDATE teacher_profiles SET payout_status = ${status}, payout_needs_details = ${needsDetails}
    WHERE payout_account_id = ${accountId}`);
}

/** Re-reads the account from the provider. While that is down, it returns the last known state. */
export async function getPayoutAccount(
  context: PaymentContext,
  teacherId: string,
): Promise<PayoutAccount> {
  const { payoutAccountId, primaryPoint } = await requireTeacher(context.db, teacherId);
  if (payoutAccountId) {
    await refreshPayoutStatus(context, payoutAccountId).catch(error =>
      logProviderError(context, error),
    );
  }

  const suggestedCountry = await suggestCountry(context, primaryPoint);
  const account = await context.db.queryOne<Omit<PayoutAccount, 'countries'>>(sql`
    SELECT payout_status AS status, payout_needs_details AS "needsDetails",
      coalesce(payout_country, ${suggestedCountry}) AS country
    FROM teacher_profiles WHERE user_id = ${teacherId}`);
  const countries = requireProvider(context)
    .countries.map(code => ({ code, name: COUNTRY_NAMES.of(code) ?? code }))
    .sort((first, second) => first.name.localeCompare(second.name));
  return { ...account, countries };
}
