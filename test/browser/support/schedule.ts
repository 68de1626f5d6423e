import { milliseconds } from 'date-fns/milliseconds';
import { createScheduleScenario } from '../../support/schedule.ts';
import { test as base } from './fixtures.ts';
import { openTab } from './phone.ts';

export const test = base.extend({
  scenario: async ({ server }, use) => use(await createScheduleScenario(server)),

  /** `openEvent(user, event)` launches the app at the event's screen. */
  openEvent: ({ openApp }, use) =>
    use((user, event) => openApp(user, { link: `unfurl://events/${event.id}` })),

  /** `openSchedule(user)` launches the app and opens the Schedule tab. */
  openSchedule: ({ openApp }, use) =>
    use(async user => {
      const page = await openApp(user);
      await openTab(page, 'Schedule');
      return page;
    }),
});

export { expect } from './fixtures.ts';

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

/** Locates the row or card of the event with `title`. */
export function getEventItem(page, title) {
  return page.getByRole('button').filter({ has: page.getByText(title, { exact: true }) });
}

/** Moves the clocks of the server and of the phone together. */
export async function advanceClocks(server, page, duration) {
  server.clock.advanceBy(duration);
  await page.clock.fastForward(milliseconds(duration));
}

export function getOfflineBar(page) {
  return page.getByRole('status').filter({ hasText: 'Offline' });
}

/** Locates the day headings of the upcoming list, in order on a freshly opened screen. */
export function getDayHeadings(page) {
  return page.getByRole('heading', { name: /day \d/ });
}
