import { expect } from '@playwright/test';

/** Records the types of the frames that the page receives. Call it before the app opens. */
export function recordSocketFrames(page) {
  const types = [];
  page.on('websocket', socket =>
    socket.on('framereceived', ({ payload }) => types.push(JSON.parse(payload).type)),
  );
  return { waitForFrame: type => expect.poll(() => types).toContain(type) };
}

/** Accepts the permission prompt, and waits until the server knows that the device is enabled. */
export async function turnOnNotifications(page) {
  const registration = page.waitForResponse(
    response => response.url().endsWith('/devices') && response.request().postDataJSON()?.enabled,
  );
  await page.getByRole('button', { name: 'Turn on notifications' }).click();
  await registration;
}
