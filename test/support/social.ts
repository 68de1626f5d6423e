import { randomUUID } from 'node:crypto';
import { getBody } from './httpClient.ts';
import { requestCode } from './signIn.ts';

/** Returns a function that loads a page as a browser does, with cookies and redirects. */
function createUserAgent() {
  const cookies = new Map();
  return async function loadPage(url, form?) {
    const response = await fetch(url, {
      method: form ? 'POST' : 'GET',
      body: form && new URLSearchParams(form),
      headers: { cookie: [...cookies.values()].join('; ') },
      redirect: 'manual',
    });
    for (const header of response.headers.getSetCookie()) {
      cookies.set(header.split('=')[0], header.split(';')[0]);
    }
    const location = response.headers.get('location');
    if (location) return loadPage(new URL(location, url).href);
    return { url, status: response.status, html: await response.text() };
  };
}

export function buildLogin(fields = {}) {
  return { subject: randomUUID(), email: `${randomUUID()}@example.com`, ...fields };
}

export function startAttempt(server, providerId = 'google') {
  return getBody(server.anonymous.post('/auth/social/attempts', { providerId }));
}

/** Submits `login` on the provider's page and returns Unfurl's callback page. */
export async function submitLogin(authorizationUrl, login) {
  const loadPage = createUserAgent();
  const loginPage = await loadPage(authorizationUrl);
  const page = await loadPage(loginPage.url, login);

  const formPostUrl = page.html.match(/<form method="post" action="(.+?)"/)?.[1];
  if (!formPostUrl) return page;
  const inputs = [...page.html.matchAll(/name="(\w+)" value="(.+?)"/g)];
  return loadPage(formPostUrl, Object.fromEntries(inputs.map(match => match.slice(1))));
}

/** Returns the body of `POST /auth/social/session`. */
export async function authorizeLogin(server, login, providerId?) {
  const { authorizationUrl, secret } = await startAttempt(server, providerId);
  const { html } = await submitLogin(authorizationUrl, login);
  return { secret, code: html.match(/unfurl:\/\/sign-in\/([\w-]+)/)?.[1] };
}

export async function signInWithProvider(server, login, providerId?) {
  const request = await authorizeLogin(server, login, providerId);
  return getBody(server.anonymous.post('/auth/social/session', request));
}

export async function linkIdentity(server, login, email = login.email) {
  const { linkToken } = await signInWithProvider(server, login);
  const request = { linkToken, ...(await requestCode(server, email)) };
  return getBody(server.anonymous.post('/auth/social/identities', request));
}
