import type { Infrastructure, ServerContext } from '../../context.ts';
import { HttpError } from '../../http/httpError.ts';
import {
  AmountRefusedError,
  PaymentProviderError,
  type PaymentProvider,
} from '../../ports/paymentProvider.ts';

export type PaymentContext = Infrastructure & Pick<ServerContext, 'paymentProvider'>;

export function requireProvider({ paymentProvider }: PaymentContext): PaymentProvider {
  if (paymentProvider) return paymentProvider;
  throw new HttpError('payments_disabled', 'Payments are not set up on this server.');
}

/** Logs a PaymentProviderError, for work that is retried later. Rethrows any other error. */
export function logProviderError({ logger }: Infrastructure, error: unknown): void {
  if (!(error instanceof PaymentProviderError)) throw error;
  logger.warn({ err: error }, 'payment provider call failed');
}

/** Awaits `work` on behalf of a client, for whom a PaymentProviderError becomes a 503. */
export async function translateProviderError<Result>(
  context: Infrastructure,
  work: Promise<Result>,
): Promise<Result> {
  try {
    return await work;
  } catch (error) {
    logProviderError(context, error);
    if (error instanceof AmountRefusedError) {
      throw new HttpError(
        'invalid_state',
        'This price cannot be paid by card. Let the teacher know.',
      );
    }
    throw new HttpError(
      'provider_unavailable',
      'The payment service is not available right now. Try again in a moment.',
    );
  }
}
