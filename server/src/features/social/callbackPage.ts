import { APP_LINK_PREFIX, SOCIAL_RETURN_LINK_PREFIX } from '@unfurl/contract';
import type { HtmlPage } from '../../http/htmlPage.ts';
import { html } from '../../utils/html.ts';
import type { CallbackResult } from './handleCallback.ts';

const TEXTS: Record<CallbackResult['status'], { title: string; message: string }> = {
  verified: { title: 'Nearly there', message: 'Return to the app to finish signing in.' },
  declined: { title: 'Sign-in cancelled', message: 'You can try again, or use your e-mail.' },
  expired: { title: 'This sign-in has expired', message: 'Return to the app and start again.' },
  failed: { title: 'We couldn’t sign you in', message: 'Try again, or use your e-mail.' },
};

export function renderCallbackPage(result: CallbackResult): HtmlPage {
  const { title, message } = TEXTS[result.status];
  const isVerified = result.status === 'verified';
  const appLink = isVerified ? SOCIAL_RETURN_LINK_PREFIX + result.returnCode : APP_LINK_PREFIX;
  return {
    title,
    // Browsers may refuse to open an app without a tap, so the button repeats the redirect.
    head: isVerified ? html`<meta http-equiv="refresh" content="0; url=${appLink}" />` : undefined,
    content: html`<h1>${title}</h1>
      <p>${message}</p>
      <a class="button" href="${appLink}">Return to Unfurl</a>`,
  };
}
