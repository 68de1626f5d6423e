import { createEvent, createTeacher, createUser } from '../../support/factories.ts';
import { createAttendee, createFollower, messageFollowers } from '../../support/messages.ts';
import { waitForStableRender } from '../support/accessibility.ts';
import { expect, test } from '../support/fixtures.ts';
import { recordSocketFrames } from '../support/realtime.ts';

const getPill = page => page.getByRole('button', { name: 'New posts' });

/** Opens a follower's Feed of one event above eight messages, with its socket ready. */
async function openFeed({ server, page, openApp }) {
  const teacher = await createTeacher(server);
  const messages = [];
  for (let index = 0; index < 8; index++) {
    messages.push(await messageFollowers(teacher, `Thought ${index}`));
    server.clock.advanceBy({ minutes: 1 });
  }
  const event = await createEvent(teacher, { capacity: 3 });
  server.clock.advanceBy({ minutes: 1 });
  const { waitForFrame } = recordSocketFrames(page);
  await openApp(await createFollower(teacher));
  await page.getByRole('button', { name: 'Not now' }).click();
  await waitForFrame('ready');
  await waitForStableRender(page);
  return { teacher, event, messages };
}

async function scrollToAnchor(page) {
  await page.getByText('Thought 7').hover();
  await page.mouse.wheel(0, 500);
  await expect(page.getByText('Slow flow')).not.toBeInViewport();
  await waitForStableRender(page);
  const anchor = page.getByText('Thought 4');
  return { anchor, box: await anchor.boundingBox() };
}

test('a new message waits behind the pill and does not move the list', async ({
  server,
  page,
  openApp,
}) => {
  const { teacher } = await openFeed({ server, page, openApp });
  const { anchor, box } = await scrollToAnchor(page);
  await messageFollowers(teacher, 'Fresh thought');

  await expect(getPill(page)).toBeVisible();
  expect(await anchor.boundingBox()).toEqual(box);

  await getPill(page).click();
  await expect(page.getByText('Fresh thought')).toBeInViewport();
  await expect(getPill(page)).toBeHidden();
});

test('a post that a background refetch adds does not move the list either', async ({
  server,
  page,
  openApp,
}) => {
  const { teacher, event } = await openFeed({ server, page, openApp });
  const { anchor, box } = await scrollToAnchor(page);
  await messageFollowers(teacher, 'Fresh thought');
  const refetch = page.waitForResponse('**/feed');
  await teacher.patch(`/events/${event.id}`, { title: 'Slower flow' });
  await (await refetch).finished();
  await waitForStableRender(page);

  await expect.poll(async () => (await anchor.boundingBox()).y).toBeCloseTo(box.y, -1);
  await getPill(page).click();
  await expect(page.getByText('Fresh thought')).toBeInViewport();
});

test('a newly published event is announced by the pill', async ({ server, page, openApp }) => {
  const { teacher } = await openFeed({ server, page, openApp });
  await createEvent(teacher, { title: 'Moon salutations' });
  await getPill(page).click();

  await expect(page.getByText('Moon salutations')).toBeInViewport();
});

test('places left changes without any request', async ({ server, page, openApp }) => {
  const { teacher, event } = await openFeed({ server, page, openApp });
  const requestedUrls = [];
  page.on('request', request => requestedUrls.push(request.url()));
  await createAttendee(teacher, event);

  await expect(page.getByText('2 places left')).toBeVisible();
  await expect(getPill(page)).toBeHidden();
  expect(requestedUrls).toEqual([]);
});

test('an open message says so when its author deletes it', async ({ server, page, openApp }) => {
  const { teacher, messages } = await openFeed({ server, page, openApp });
  await page.getByText('Thought 7').click();
  await teacher.delete(`/messages/${messages[7].id}`);

  await expect(page.getByText('No longer available')).toBeVisible();
});

test('Event detail stays current for someone who does not follow the teacher', async ({
  server,
  page,
  openApp,
}) => {
  const teacher = await createTeacher(server);
  const event = await createEvent(teacher, { capacity: 1 });
  const { waitForFrame } = recordSocketFrames(page);
  await openApp(await createUser(server), { link: `unfurl://events/${event.id}` });
  await page.getByRole('button', { name: 'Reserve' }).waitFor();
  await waitForFrame('ready');
  await createAttendee(teacher, event);

  await expect(page.getByRole('button', { name: 'Full' })).toBeDisabled();
});
