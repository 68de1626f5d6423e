import { createEnumField, formatMoney } from '@unfurl/contract';
import { Router, urlencoded, type Request, type Response } from 'express';
import sql from 'sql-template-tag';
import * as yup from 'yup';
import type { Queryable } from '../../../server/src/db/database.ts';
import { sendHtmlPage } from '../../../server/src/http/htmlPage.ts';
import { createNotFoundError } from '../../../server/src/http/httpError.ts';
import { parseInput } from '../../../server/src/http/parseInput.ts';
import { getIdParam } from '../../../server/src/http/route.ts';
import { html } from '../../../server/src/utils/html.ts';
import type { PaymentControls } from './controls.ts';
import { readLedger, type LedgerEntry } from './ledger.ts';
import { CHECKOUT_PATH, ONBOARDING_PATH } from './provider.ts';

const checkoutFormSchema = yup.object({
  outcome: createEnumField(['paid', 'declined', 'failed'] as const).required(),
});
const onboardingFormSchema = yup.object({
  outcome: createEnumField(['active', 'pending', 'rejected'] as const).required(),
});

const ONBOARDING_CONTENT = html`<p><span class="tag">Test page: no money moves</span></p>
  <h1>Set up payouts</h1>
  <p class="muted">A card processor would ask for your identity and bank details here.</p>
  <form method="post">
    <button class="button" name="outcome" value="active">Approve the account</button>
    <button class="button secondary" name="outcome" value="pending">Leave it in review</button>
    <button class="button secondary" name="outcome" value="rejected">Reject the account</button>
  </form>`;

function sendCheckoutPage(response: Response, entry: LedgerEntry, alertText?: string) {
  const amount = formatMoney(entry.amountMinor, entry.currency, 'en');
  const openActions = html`<form method="post">
      <button class="button" name="outcome" value="paid">Pay ${amount}</button>
      <button class="button secondary" name="outcome" value="declined">Decline the card</button>
      <button class="button secondary" name="outcome" value="failed">Fail the payment</button>
    </form>
    <a class="muted" href="${entry.backUrl}">Go back without paying</a>`;
  const closedActions = html`<p>This payment page has closed.</p>
    <a class="button" href="${entry.returnUrl}">Continue</a>`;
  const content = html`<p><span class="tag">Test page: no money moves</span></p>
    <h1>${entry.description}</h1>
    <p class="amount">${amount}</p>
    ${alertText ? html`<p role="alert">${alertText}</p>` : null}
    ${entry.status === 'open' ? openActions : closedActions}`;
  sendHtmlPage(response, { title: 'Test payment', content });
}

export function createPageRouter(db: Queryable, controls: PaymentControls): Router {
  async function getCheckout(request: Request) {
    const [entry] = await readLedger(db, getIdParam(request));
    if (!entry) throw createNotFoundError('payment page');
    return entry;
  }

  async function getAccount(request: Request) {
    const [account] = await db.query<{ id: string; returnUrl: string }>(sql`
      SELECT id, return_url AS "returnUrl" FROM payment_stand_in.accounts
      WHERE id = ${getIdParam(request)}`);
    if (!account) throw createNotFoundError('payout page');
    return account;
  }

  const router = Router();
  router
    .route(`${CHECKOUT_PATH}/:id`)
    .get(async (request, response) => sendCheckoutPage(response, await getCheckout(request)))
    .post(urlencoded(), async (request, response) => {
      const { outcome } = parseInput(checkoutFormSchema, request.body);
      const entry = await getCheckout(request);
      if (outcome === 'declined') {
        return sendCheckoutPage(response, entry, 'The card was declined. You can try again.');
      }
      await controls.settleCheckout(entry, outcome);
      response.redirect(303, entry.returnUrl);
    });
  router
    .route(`${ONBOARDING_PATH}/:id`)
    .get(async (request, response) => {
      await getAccount(request);
      sendHtmlPage(response, { title: 'Test payouts', content: ONBOARDING_CONTENT });
    })
    .post(urlencoded(), async (request, response) => {
      const { outcome } = parseInput(onboardingFormSchema, request.body);
      const account = await getAccount(request);
      await controls.setAccountStatus(account.id, outcome);
      response.redirect(303, account.returnUrl);
    });
  return router;
}
