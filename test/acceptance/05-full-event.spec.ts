import { expect, getButton, test } from '../browser/support/schedule.ts';
import { createUser } from '../support/factories.ts';

test('Full event: a second student sees a disabled button that reads Full', async ({
  server,
  scenario,
  openEvent,
}) => {
  const event = await scenario.bookEvent({ capacity: 1 });

  const page = await openEvent(await createUser(server), event);

  await expect(getButton(page, 'Full')).toBeDisabled();
  await expect(getButton(page, 'Reserve')).toBeHidden();
});
