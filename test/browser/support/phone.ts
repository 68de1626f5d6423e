import { expect } from '@playwright/test';

export function openTab(page, name) {
  return page.getByRole('tab', { name, exact: true }).click();
}

export function setAirplaneMode(page, isEnabled) {
  return page.context().setOffline(isEnabled);
}

/** A cold start. Unlike a reload, it reads the app from the HTTP cache, so it works offline. */
export async function restartApp(page) {
  await page.goto('about:blank');
  await page.goto(process.env.APP_URL);
  await page.getByRole('heading').first().waitFor();
}

function dispatchWindowEvent(page, type, detail) {
  return page.evaluate(event => window.dispatchEvent(new CustomEvent(event.type, event)), {
    type,
    detail,
  });
}

/** Delivers an `unfurl://` link to the running app. */
export function deliverLink(page, url) {
  return dispatchWindowEvent(page, 'unfurl:link', url);
}

/** Locates a displayed notification, which a test can click. */
export function getNotification(page, text) {
  return page
    .getByRole('log', { name: 'System notifications' })
    .getByRole('button', { name: text });
}

export function setNotificationPermission(page, permission) {
  return page.evaluate(
    value => localStorage.setItem('notifications:permission', value),
    permission,
  );
}

/** Returns the scheduled reminders, with `triggerAt` as an ISO string. */
export function readReminders(page) {
  return page.evaluate(() => JSON.parse(localStorage.getItem('notifications:reminders') ?? '[]'));
}

/** Returns every key and value that is stored on the phone, as one string. */
export function readStoredText(page) {
  return page.evaluate(() => Object.entries(localStorage).flat().join('\n'));
}

/** The offline cache is saved at most once a second, so call this before `restartApp`. */
export function waitForStoredText(page, text) {
  return expect.poll(() => readStoredText(page)).toContain(text);
}
