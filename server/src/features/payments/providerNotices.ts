import type { Request } from 'express';
import sql from 'sql-template-tag';
import { HttpError } from '../../http/httpError.ts';
import { InvalidSignatureError, type ProviderNotice } from '../../ports/paymentProvider.ts';
import { requireProvider, translateProviderError, type PaymentContext } from './paymentContext.ts';
import { refreshPayoutStatus } from './payoutAccount.ts';
import { settlePayment } from './settlePayment.ts';

/** Re-reads what the notice names. A notice about anything that is not ours is ignored. */
export async function handleProviderNotice(
  context: PaymentContext,
  notice: ProviderNotice,
): Promise<void> {
  if (notice.subject === 'account') return refreshPayoutStatus(context, notice.accountId);

  const [payment] = await context.db.query<{ id: string }>(sql`
    SELECT id FROM payments WHERE account_id = ${notice.accountId}
      AND (checkout_id = ${notice.objectId} OR charge_id = ${notice.objectId})`);
  if (payment) await settlePayment(context, payment.id);
}

function parseNotice(context: PaymentContext, request: Request): ProviderNotice | null {
  try {
    return requireProvider(context).parseWebhook(request.body ?? Buffer.alloc(0), request.headers);
  } catch (error) {
    if (!(error instanceof InvalidSignatureError)) throw error;
    throw new HttpError('bad_request', 'The webhook signature is not valid.');
  }
}

/** An error response makes the provider deliver the webhook again. */
export async function receiveWebhook(context: PaymentContext, request: Request): Promise<object> {
  const notice = parseNotice(context, request);
  if (notice) await translateProviderError(context, handleProviderNotice(context, notice));
  return { received: true };
}
