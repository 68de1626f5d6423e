import {
  APP_LINK_PREFIX,
  PAYMENT_BACK_PATH,
  PAYMENT_RETURN_PATH,
  PAYOUT_RETURN_PATH,
} from '@unfurl/contract';
import type { Response } from 'express';
import { sendHtmlPage } from '../../http/htmlPage.ts';
import { definePublicRoute, getIdParam, type Route } from '../../http/route.ts';
import { html } from '../../utils/html.ts';

interface ReturnPage {
  title: string;
  message: string;
  appPath: string;
}

function sendReturnPage(response: Response, { title, message, appPath }: ReturnPage): void {
  const content = html`<h1>${title}</h1>
    <p>${message}</p>
    <a class="button" href="${APP_LINK_PREFIX + appPath}">Back to Unfurl</a>`;
  sendHtmlPage(response, { title, content });
}

/** Anyone can open these pages, so they read nothing, change nothing and promise nothing. */
export const RETURN_PAGE_ROUTES: Route[] = [
  definePublicRoute(`GET ${PAYMENT_RETURN_PATH}/:id`, ({ request, response }) =>
    sendReturnPage(response, {
      title: 'Checking your payment',
      message: 'The app shows the result in a moment.',
      appPath: `events/${getIdParam(request)}`,
    }),
  ),
  definePublicRoute(`GET ${PAYMENT_BACK_PATH}/:id`, ({ request, response }) =>
    sendReturnPage(response, {
      title: 'Payment not finished',
      message: 'In the app you can continue the payment or release your place.',
      appPath: `events/${getIdParam(request)}`,
    }),
  ),
  definePublicRoute(`GET ${PAYOUT_RETURN_PATH}`, ({ response }) =>
    sendReturnPage(response, {
      title: 'Continue in the app',
      message: 'The app shows your payout status, and a new link if any details are still missing.',
      appPath: 'payouts',
    }),
  ),
];
