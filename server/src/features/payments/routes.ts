import { pageQuerySchema, payoutSetupSchema } from '@unfurl/contract';
import type { ServerContext } from '../../context.ts';
import type { Feature } from '../../feature.ts';
import { parseInput } from '../../http/parseInput.ts';
import { definePublicRoute, defineRoute, getIdParam } from '../../http/route.ts';
import { definePeriodicJob, EVERY_MINUTE, handleJob } from '../../jobs/job.ts';
import { connectPayouts } from './connectPayouts.ts';
import { listOwedRefunds } from './listOwedRefunds.ts';
import { listTakings } from './listTakings.ts';
import { translateProviderError } from './paymentContext.ts';
import { createPaymentReconciler } from './paymentReconciler.ts';
import { getPayoutAccount } from './payoutAccount.ts';
import { receiveWebhook } from './providerNotices.ts';
import { recordRepayment, retryRefund, waiveRefund } from './refundActions.ts';
import { RETURN_PAGE_ROUTES } from './returnPages.ts';
import { reconcilePaymentsJob, scheduleReconciliation } from './reversePayments.ts';
import { checkExpiringHoldJob, sweepPayments } from './sweepPayments.ts';

export function createPaymentsFeature(context: ServerContext): Feature {
  const reconciler = createPaymentReconciler(context);
  return {
    routes: [
      defineRoute('GET /me/payouts', ({ userId }) => getPayoutAccount(context, userId)),
      defineRoute('POST /me/payouts', ({ request, userId }) => {
        const input = parseInput(payoutSetupSchema, request.body);
        return translateProviderError(context, connectPayouts(context, userId, input));
      }),
      defineRoute('GET /me/takings', ({ request, userId }) =>
        listTakings(context.db, userId, parseInput(pageQuerySchema, request.query)),
      ),
      defineRoute('GET /me/refunds', ({ request, userId }) =>
        listOwedRefunds(context.db, userId, parseInput(pageQuerySchema, request.query)),
      ),
      defineRoute('POST /refunds/:id/retry', ({ request, userId }) =>
        retryRefund(context, userId, getIdParam(request)),
      ),
      defineRoute('POST /refunds/:id/repaid', ({ request, userId }) =>
        recordRepayment(context, userId, getIdParam(request)),
      ),
      defineRoute('POST /refunds/:id/waive', ({ request, userId }) =>
        waiveRefund(context, userId, getIdParam(request)),
      ),
      definePublicRoute(
        'POST /payments/webhook',
        ({ request }) => receiveWebhook(context, request),
        { bodyFormat: 'buffer' },
      ),
      ...RETURN_PAGE_ROUTES,
    ],
    jobs: [
      handleJob(reconcilePaymentsJob, reconciler),
      handleJob(checkExpiringHoldJob, ({ bookingId }) =>
        scheduleReconciliation(context.db, [bookingId], context.clock.now()),
      ),
      definePeriodicJob('sweep_payments', EVERY_MINUTE, () => sweepPayments(context, reconciler)),
    ],
  };
}
