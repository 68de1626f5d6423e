import sql from 'sql-template-tag';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { suspendUser } from '../../../server/src/features/safety/suspension.ts';
import { startIdentityProvider } from '../../stand-ins/identityProvider.ts';
import { createUser } from '../../support/factories.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';
import { requestCode } from '../../support/signIn.ts';
import {
  authorizeLogin,
  buildLogin,
  linkIdentity,
  signInWithProvider,
  startAttempt,
  submitLogin,
} from '../../support/social.ts';
import { startTestServer } from '../../support/testServer.ts';

const provider = await startIdentityProvider();
const server = setUpTestServer({ environment: provider.environment });
beforeAll(() => provider.registerServer(server.url));
afterAll(() => provider.stop());

const postSession = request => server.anonymous.post('/auth/social/session', request);
const postIdentity = request => server.anonymous.post('/auth/social/identities', request);

describe('starting', () => {
  test('the configuration lists the providers and none of their settings', async () => {
    const { body } = await server.anonymous.get('/config');

    expect(body.signInProviders).toEqual([
      { id: 'apple', name: 'Apple' },
      { id: 'google', name: 'Google' },
    ]);
  });

  test('an unknown provider is a field error', async () => {
    const { body } = await server.anonymous.post('/auth/social/attempts', { providerId: 'other' });

    expect(body.error.fields).toHaveProperty('providerId');
  });

  test('a provider that was unavailable works as soon as it recovers', async () => {
    const lateProvider = await startIdentityProvider();
    const otherServer = await startTestServer({ environment: lateProvider.environment });
    onTestFinished(lateProvider.stop);
    onTestFinished(otherServer.stop);

    await expect(startAttempt(otherServer)).rejects.toThrow('provider_unavailable');
    await lateProvider.registerServer(otherServer.url);

    expect(await startAttempt(otherServer)).toHaveProperty('authorizationUrl');
  });
});

describe('the callback', () => {
  test('accepts a form_post response from a provider that needs a signed secret', async () => {
    const login = buildLogin();

    expect(await signInWithProvider(server, login, 'apple')).toMatchObject({
      suggestedEmail: login.email,
    });
  });

  test('tells a user who declined that sign-in was cancelled', async () => {
    const { authorizationUrl } = await startAttempt(server);

    const page = await submitLogin(authorizationUrl, { decline: 'true' });

    expect(page.html).toContain('Sign-in cancelled');
  });

  test('issues no second code when its page is reloaded', async () => {
    const page = await submitLogin((await startAttempt(server)).authorizationUrl, buildLogin());

    const { status, body } = await server.anonymous.get(page.url);

    expect(status).toBe(400);
    expect(body).not.toContain('unfurl://sign-in');
  });

  test('refuses an ID token that carries another nonce', async () => {
    const url = new URL((await startAttempt(server)).authorizationUrl);
    url.searchParams.set('nonce', 'another-nonce');

    const page = await submitLogin(url.href, buildLogin());

    expect(page.html).toContain('We couldn’t sign you in');
  });

  test('refuses the state of another provider’s attempt', async () => {
    const url = new URL((await startAttempt(server, 'google')).authorizationUrl);
    const query = { state: url.searchParams.get('state'), code: 'code' };

    const { body } = await server.anonymous.get('/auth/social/apple/callback', query);

    expect(body).toContain('This sign-in has expired');
  });

  test('refuses an attempt that is 15 minutes old', async () => {
    const { authorizationUrl } = await startAttempt(server);
    server.clock.advanceBy({ minutes: 15 });

    const page = await submitLogin(authorizationUrl, buildLogin());

    expect(page.html).toContain('This sign-in has expired');
  });

  test.each([
    ['GET', ''],
    ['GET', '?state=%00'],
    ['GET', '?state=a&state=b'],
    ['POST', ''],
  ])('answers a malformed %s "%s" with a 400', async (method, query) => {
    const { status } = await server.anonymous.send(method, `/auth/social/google/callback${query}`);

    expect(status).toBe(400);
  });
});

describe('the return code', () => {
  test('works once', async () => {
    const request = await authorizeLogin(server, buildLogin());

    const responses = await Promise.all([postSession(request), postSession(request)]);

    expect(responses.map(response => response.status).sort()).toEqual([200, 422]);
  });

  test('does not work with the secret of another attempt', async () => {
    const { code } = await authorizeLogin(server, buildLogin());
    const { secret } = await startAttempt(server);

    expect((await postSession({ code, secret })).status).toBe(422);
  });

  test('expires after 5 minutes', async () => {
    const request = await authorizeLogin(server, buildLogin());
    server.clock.advanceBy({ minutes: 5 });

    expect((await postSession(request)).status).toBe(422);
  });

  test('is deleted with its claims after it has expired', async () => {
    await authorizeLogin(server, buildLogin());
    server.clock.advanceBy({ hours: 1 });

    await server.runPeriodicJobs();

    expect(await server.db.query(sql`SELECT FROM social_attempts`)).toEqual([]);
  });
});

describe('linking an identity', () => {
  test('a provider’s claim to an account’s address grants no session', async () => {
    const { email } = await createUser(server);

    const result = await signInWithProvider(server, buildLogin({ email }));

    expect(result).toEqual({ linkToken: expect.any(String), suggestedEmail: email });
  });

  test('a linked identity signs in to the existing account without a code', async () => {
    const user = await createUser(server);
    const login = buildLogin({ email: user.email });
    await linkIdentity(server, login);

    const grant = await signInWithProvider(server, login);

    expect(grant).toMatchObject({ token: expect.any(String), user: { id: user.id } });
  });

  test('the proven address decides the account, not the claimed one', async () => {
    const victim = await createUser(server);
    const login = buildLogin({ email: victim.email });
    await linkIdentity(server, login, 'proven@example.com');

    const grant = await signInWithProvider(server, login);

    expect(grant.user.email).toBe('proven@example.com');
  });

  test('a wrong e-mail code links nothing', async () => {
    const login = buildLogin();
    const { linkToken } = await signInWithProvider(server, login);
    const { challengeId, code } = await requestCode(server, login.email);

    await postIdentity({ linkToken, challengeId, code: code === '000000' ? '111111' : '000000' });

    expect(await signInWithProvider(server, login)).not.toHaveProperty('token');
  });

  test('a link token works once', async () => {
    const login = buildLogin();
    const { linkToken } = await signInWithProvider(server, login);
    await postIdentity({ linkToken, ...(await requestCode(server, login.email)) });

    const { body } = await postIdentity({ linkToken, ...(await requestCode(server, login.email)) });

    expect(body.error.fields).toHaveProperty('linkToken');
  });

  test('a link token expires after 30 minutes', async () => {
    const login = buildLogin();
    const { linkToken } = await signInWithProvider(server, login);
    server.clock.advanceBy({ minutes: 30 });

    const { body } = await postIdentity({ linkToken, ...(await requestCode(server, login.email)) });

    expect(body.error.fields).toHaveProperty('linkToken');
  });

  test('the identity of a suspended account cannot sign in', async () => {
    const login = buildLogin();
    await linkIdentity(server, login);
    await suspendUser(server.context, login.email);

    const { body } = await postSession(await authorizeLogin(server, login));

    expect(body.error.code).toBe('account_suspended');
  });

  test('deleting the account removes its identity and its open attempts', async () => {
    const user = await createUser(server);
    const login = buildLogin({ email: user.email });
    await linkIdentity(server, login);
    await authorizeLogin(server, login);

    await user.delete('/me');

    const rows = await server.db.query(sql`
      SELECT FROM identities WHERE subject = ${login.subject}
      UNION ALL SELECT FROM social_attempts WHERE subject = ${login.subject}`);
    expect(rows).toEqual([]);
  });
});
