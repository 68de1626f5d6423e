import { test as base, expect } from '@playwright/test';
import { startTestServer } from '../../support/testServer.ts';
import { expectAccessible } from './accessibility.ts';

/** Chromium logs every refused or failed request, including those that the app handles. */
const NETWORK_LOG_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

function collectErrors(page, errors) {
  page.on('pageerror', error => errors.push(error.stack));
  page.on('console', message => {
    if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text())) {
      errors.push(message.text());
    }
  });
}

function buildAppUrl(user, link) {
  const url = new URL(process.env.APP_URL);
  if (link) url.searchParams.set('link', link);
  if (user) url.hash = `token=${encodeURIComponent(user.token)}`;
  return url.href;
}

export const test = base.extend({
  /** The options of `startTestServer`. Set them with `test.use({serverOptions})`. */
  serverOptions: [{}, { option: true }],

  /** A real server with its own database, SMTP inbox and clock. */
  server: async ({ serverOptions }, use) => {
    const server = await startTestServer(serverOptions);
    await use(server);
    await server.stop();
  },

  /** Console errors and uncaught exceptions. The test fails unless this is empty at its end. */
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured parameter.
  consoleErrors: async ({}, use) => {
    const errors = [];
    await use(errors);
    expect(errors, 'console errors').toEqual([]);
  },

  /**
   * `openApp(user, {link})` launches the app as `user`, or signed out without one, and returns its
   * page. The phone's clock starts at the server's time. The last screen is checked with axe.
   */
  openApp: async ({ page: defaultPage, server, consoleErrors }, use, testInfo) => {
    const pages = new Set();

    await use(async (user, { link, page = defaultPage } = {}) => {
      if (pages.has(page)) {
        await page.goto('about:blank');
      } else {
        pages.add(page);
        collectErrors(page, consoleErrors);
        await page.addInitScript(url => (window.UNFURL_SERVER_URL = url), server.url);
      }
      await page.clock.setSystemTime(server.clock.now());
      await page.goto(buildAppUrl(user, link));
      await page.getByRole('heading').first().waitFor();
      return page;
    });

    for (const page of pages) {
      if (page.isClosed() || testInfo.status !== 'passed') continue;
      await expectAccessible(page);
      // An open page would keep sending requests while the server stops.
      await page.close();
    }
  },

  /** Like `openApp`, on another phone: the page has its own browser context. */
  openSecondApp: async ({ browser, openApp }, use) => {
    const contexts = [];
    await use(async (user, options) => {
      const context = await browser.newContext();
      contexts.push(context);
      return openApp(user, { ...options, page: await context.newPage() });
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});

export { expect };
