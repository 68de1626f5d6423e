import { randomUUID } from 'node:crypto';
import { test } from '../browser/support/fixtures.ts';
import { deliverLink, openTab } from '../browser/support/phone.ts';
import { createTeacher } from '../support/factories.ts';
import { captureScreen } from './captureScreen.ts';

const SCREEN_OPENERS = {
  discover: page => openTab(page, 'Discover'),
  schedule: page => openTab(page, 'Schedule'),
  studio: page => openTab(page, 'Studio'),
  event: page => deliverLink(page, `unfurl://events/${randomUUID()}`),
  teacher: page => deliverLink(page, `unfurl://teachers/${randomUUID()}`),
  message: page => deliverLink(page, `unfurl://messages/${randomUUID()}`),
  payouts: page => deliverLink(page, 'unfurl://payouts'),
};

for (const [name, openScreen] of Object.entries(SCREEN_OPENERS)) {
  test(`Loading and failure of ${name}`, async ({ server, page, openApp }) => {
    let failRequests;
    const failure = new Promise(resolve => (failRequests = resolve));
    await page.route(
      url => url.origin === server.url && url.pathname !== '/me',
      route => failure.then(() => route.fulfill({ status: 500 })),
    );
    await openApp(await createTeacher(server));
    await openScreen(page);
    await captureScreen(page, `${name}-loading`);

    failRequests();
    await page.getByRole('button', { name: 'Try again' }).first().waitFor();
    await captureScreen(page, `${name}-error`);
  });
}
