import { createTeacher, createUser, followTeacher } from '../support/factories.ts';
import { getBody } from '../support/httpClient.ts';
import { waitForStableRender } from './support/accessibility.ts';
import { clickButton, getSearchField, openDiscover } from './support/discover.ts';
import { expect, test } from './support/fixtures.ts';
import { openTab } from './support/phone.ts';

function getFollowButton(page, verb) {
  return page.getByRole('button', { name: `${verb} Mira Shah`, exact: true });
}

/** Holds the next follow request, and returns a function that waits for its route. */
async function holdFollowRequest(page) {
  const heldRoutes = [];
  await page.route('**/follows', route => heldRoutes.push(route), { times: 1 });
  return async () => {
    await expect.poll(() => heldRoutes.length).toBe(1);
    return heldRoutes[0];
  };
}

async function openFollowing(page) {
  await openTab(page, 'Profile');
  await clickButton(page, 'Following');
}

test('a followed suggestion stays in the rail', async ({ server, openApp }) => {
  await createTeacher(server);
  const page = await openDiscover(openApp, await createUser(server));
  await getFollowButton(page, 'Follow').waitFor();
  const feedRefetch = page.waitForResponse(/\/feed/);

  await getFollowButton(page, 'Follow').click();
  await feedRefetch;
  await waitForStableRender(page);

  await expect(getFollowButton(page, 'Unfollow')).toBeVisible();
});

test('a follow shows on the profile before the server responds', async ({ server, openApp }) => {
  await createTeacher(server);
  const page = await openDiscover(openApp, await createUser(server));
  await holdFollowRequest(page);

  await getFollowButton(page, 'Follow').click();
  await clickButton(page, /^Mira Shah/);

  await expect(page.getByText('1 follower', { exact: true })).toBeVisible();
  await expect(getFollowButton(page, 'Unfollow')).toBeVisible();
});

test('a failed follow rolls back and says so', async ({ server, openApp }) => {
  const teacher = await createTeacher(server);
  const student = await createUser(server);
  const page = await openDiscover(openApp, student);
  const waitForRoute = await holdFollowRequest(page);
  await getFollowButton(page, 'Follow').click();
  await expect(getFollowButton(page, 'Unfollow')).toBeVisible();

  await getBody(teacher.post('/blocks', { userId: student.id }));
  await (await waitForRoute()).continue();

  await expect(page.getByText('You cannot follow this teacher.')).toBeVisible();
  await expect(getFollowButton(page, 'Follow')).toBeVisible();
});

test('the last of several rapid taps wins', async ({ server, openApp }) => {
  await createTeacher(server);
  const student = await createUser(server);
  const page = await openDiscover(openApp, student);
  const completedMethods = [];
  page.on('response', response => {
    if (response.url().includes('/follows')) completedMethods.push(response.request().method());
  });
  const waitForRoute = await holdFollowRequest(page);

  for (const verb of ['Follow', 'Unfollow', 'Follow', 'Unfollow']) {
    await getFollowButton(page, verb).click();
  }
  await (await waitForRoute()).continue();

  await expect.poll(() => completedMethods).toEqual(['POST', 'DELETE', 'POST', 'DELETE']);
  await expect(getFollowButton(page, 'Follow')).toBeVisible();
  expect((await getBody(student.get('/follows'))).items).toEqual([]);
});

test('a teacher can follow another teacher', async ({ server, openApp }) => {
  await createTeacher(server);
  const page = await openApp(await createTeacher(server, { displayName: 'Ruth Adler' }));
  await openFollowing(page);
  await clickButton(page, 'Discover teachers');

  await getFollowButton(page, 'Follow').click();

  await openFollowing(page);
  await expect(page.getByRole('button', { name: /^Mira Shah.*1 follower/ })).toBeVisible();
});

test('an unfollowed teacher leaves Following on the next visit', async ({ server, openApp }) => {
  const student = await createUser(server);
  await followTeacher(student, await createTeacher(server));
  const page = await openApp(student);
  await openFollowing(page);
  const unfollowResponse = page.waitForResponse(/\/follows\/.+/);

  await getFollowButton(page, 'Unfollow').click();
  await unfollowResponse;
  await expect(getFollowButton(page, 'Follow')).toBeVisible();
  await clickButton(page, 'Back');
  await clickButton(page, 'Following');

  await expect(page.getByText('You’re not following anyone yet')).toBeVisible();
});

test('following reveals the teacher’s messages on the profile', async ({ server, openApp }) => {
  const teacher = await createTeacher(server);
  await getBody(teacher.post('/messages', { audience: 'followers', text: 'Bring a blanket.' }));
  const page = await openApp(await createUser(server), { link: `unfurl://teachers/${teacher.id}` });
  await page.getByRole('tab', { name: 'Messages' }).click();
  await expect(page.getByText('Messages are for followers')).toBeVisible();

  await getFollowButton(page, 'Follow').click();

  await expect(page.getByRole('button', { name: 'Bring a blanket.' })).toBeVisible();
});

test('your own profile opens Edit profile', async ({ server, openApp }) => {
  const page = await openDiscover(openApp, await createTeacher(server));
  await getSearchField(page).fill('mira');

  await clickButton(page, /^Mira Shah/);

  await expect(page.getByRole('heading', { name: 'Edit profile' })).toBeVisible();
});

test('a cached teacher who stopped teaching cannot be followed', async ({ server, openApp }) => {
  const teacher = await createTeacher(server);
  const page = await openDiscover(openApp, await createUser(server));
  await getFollowButton(page, 'Follow').waitFor();
  await getBody(teacher.delete('/me/teacher'));

  await clickButton(page, /^Mira Shah/);

  await expect(page.getByRole('heading', { name: 'No longer teaching here' })).toBeVisible();
  await expect(getFollowButton(page, 'Follow')).toBeHidden();
});

test('a blocked teacher can be unblocked from the profile', async ({ server, openApp }) => {
  const teacher = await createTeacher(server);
  const student = await createUser(server);
  await getBody(student.post('/blocks', { userId: teacher.id }));
  const page = await openApp(student, { link: `unfurl://teachers/${teacher.id}` });

  await clickButton(page, 'Unblock');
  await clickButton(page.getByRole('dialog'), 'Unblock');

  await expect(getFollowButton(page, 'Follow')).toBeVisible();
});
