import { startIdentityProvider } from '../../stand-ins/identityProvider.ts';
import { test as base } from './fixtures.ts';

/** The usual fixtures, with a server that offers Apple and Google through oidc-provider. */
export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured parameter.
  identityProvider: async ({}, use) => {
    const provider = await startIdentityProvider();
    await use(provider);
    provider.stop();
  },
  serverOptions: ({ identityProvider }, use) => use({ environment: identityProvider.environment }),
  server: async ({ server, identityProvider }, use) => {
    await identityProvider.registerServer(server.url);
    await use(server);
  },
});

/** Returns the system browser's page. */
export async function openProviderPage(page, providerName) {
  const [browserPage] = await Promise.all([
    page.waitForEvent('popup'),
    page.getByRole('button', { name: `Continue with ${providerName}` }).click(),
  ]);
  return browserPage;
}

/** Signs in at the provider and returns the link that the browser would hand to the app. */
export async function signInAtProvider(browserPage, { subject, email }) {
  await browserPage.getByLabel('Subject').fill(subject);
  await browserPage.getByLabel('Claimed e-mail').fill(email);
  await browserPage.getByRole('button', { name: 'Sign in' }).click();
  const link = await browserPage
    .getByRole('link', { name: 'Return to Unfurl' })
    .getAttribute('href');
  await browserPage.close();
  return link;
}
