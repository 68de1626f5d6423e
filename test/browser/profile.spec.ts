import { createEvent, createTeacher, createUser, uploadPhoto } from '../support/factories.ts';
import { loadTestPlaces } from '../support/places.ts';
import { addPhoto, openProfileRow, pressButton, pressDialogButton } from './support/account.ts';
import { expect, test } from './support/fixtures.ts';
import { openTab } from './support/phone.ts';

async function toggleTeacherMode(page) {
  await openTab(page, 'Profile');
  await page.getByRole('switch', { name: 'Teacher mode' }).click();
}

async function choosePlace(page, fieldLabel, placeName) {
  await page.getByRole('button', { name: fieldLabel }).click();
  await page.getByRole('dialog').getByRole('searchbox').fill(placeName);
  await page.getByRole('radio', { name: placeName }).first().click();
}

async function saveProfile(page) {
  await pressButton(page, 'Save changes');
  await expect(page.getByRole('button', { name: 'Edit profile' })).toBeVisible();
}

test.describe('editing the profile', () => {
  test('saves a name, a photo and styles', async ({ server, openApp }) => {
    const user = await createUser(server);
    const page = await openApp(user);
    await openProfileRow(page, 'Edit profile');

    await page.getByLabel('Your name').fill('Ana López');
    await addPhoto(page);
    await expect(page.getByRole('button', { name: 'Change photo' })).toBeVisible();
    await page.getByRole('checkbox', { name: 'Hatha' }).click();
    await saveProfile(page);

    await expect(page.getByRole('heading', { name: 'Ana López' })).toBeVisible();
    expect((await user.get('/me')).body).toMatchObject({
      styles: ['hatha'],
      photoUrl: expect.stringContaining('/photos/'),
    });
  });

  test('saves a teacher’s bio and removes their photo', async ({ server, openApp }) => {
    const teacher = await createTeacher(server);
    await teacher.patch('/me', { photoUrl: await uploadPhoto(teacher) });
    const page = await openApp(teacher);
    await openProfileRow(page, 'Edit profile');

    await pressButton(page, 'Remove photo');
    await page.getByLabel('Bio').fill('Yin by candlelight.');
    await saveProfile(page);

    expect((await teacher.get('/me')).body).toMatchObject({
      photoUrl: null,
      teacher: { bio: 'Yin by candlelight.' },
    });
  });

  test('saves a home area', async ({ server, openApp }) => {
    await loadTestPlaces(server);
    const user = await createUser(server);
    const page = await openApp(user);
    await openProfileRow(page, 'Edit profile');

    await choosePlace(page, 'Home area', 'Potsdam');
    await saveProfile(page);

    expect((await user.get('/me')).body).toMatchObject({
      homeName: expect.stringContaining('Potsdam'),
      homeLat: expect.closeTo(52.4, 1),
    });
  });

  test('retries an upload that failed', async ({ server, openApp }) => {
    const page = await openApp(await createUser(server));
    await openProfileRow(page, 'Edit profile');
    await page.route('**/photos', route => route.abort(), { times: 1 });
    await addPhoto(page);

    await pressButton(page, 'Retry upload');

    await expect(page.getByRole('button', { name: 'Change photo' })).toBeVisible();
  });

  test('explains why a file that is not an image is refused', async ({ server, openApp }) => {
    const page = await openApp(await createUser(server));
    await openProfileRow(page, 'Edit profile');

    await addPhoto(page, Buffer.from('not an image'));

    await expect(page.getByRole('alert')).toContainText('JPEG');
  });

  test('asks before discarding changes', async ({ server, openApp }) => {
    const page = await openApp(await createUser(server));
    await openProfileRow(page, 'Edit profile');
    await page.getByLabel('Your name').fill('Ana');

    await pressButton(page, 'Back');
    await pressDialogButton(page, 'Keep editing');
    await expect(page.getByLabel('Your name')).toHaveValue('Ana');
    await pressButton(page, 'Back');
    await pressDialogButton(page, 'Discard');

    await expect(page.getByRole('heading', { name: 'Sam Student' })).toBeVisible();
  });
});

test.describe('teacher mode', () => {
  test('set-up ends on the new Studio tab', async ({ server, openApp }) => {
    await loadTestPlaces(server);
    const page = await openApp(await createUser(server));
    await toggleTeacherMode(page);

    await choosePlace(page, 'Where you teach', 'Berlin');
    await page.getByRole('checkbox', { name: 'Hatha' }).click();
    await pressButton(page, 'Turn on teacher mode');

    await expect(page.getByRole('tab', { name: 'Studio', selected: true })).toBeVisible();
  });

  test('set-up names the missing fields', async ({ server, openApp }) => {
    const page = await openApp(await createUser(server));
    await toggleTeacherMode(page);

    await pressButton(page, 'Turn on teacher mode');

    await expect(page.getByRole('alert')).toHaveText([
      'Choose where you teach',
      'Choose at least one style',
    ]);
  });

  test('turning it off and on again restores the profile', async ({ server, openApp }) => {
    const page = await openApp(await createTeacher(server, { bio: 'Yin by candlelight.' }));

    await toggleTeacherMode(page);
    await pressDialogButton(page, 'Turn off');
    await expect(page.getByRole('switch', { name: 'Teacher mode' })).not.toBeChecked();
    await expect(page.getByRole('tab', { name: 'Studio' })).toBeHidden();
    await toggleTeacherMode(page);
    await expect(page.getByLabel('Bio')).toHaveValue('Yin by candlelight.');
    await pressButton(page, 'Turn on teacher mode');

    await expect(page.getByRole('tab', { name: 'Studio', selected: true })).toBeVisible();
  });

  test('a refusal to turn it off lists the published event', async ({ server, openApp }) => {
    const teacher = await createTeacher(server);
    await createEvent(teacher, { title: 'Morning flow' });
    const page = await openApp(teacher);

    await toggleTeacherMode(page);
    await pressDialogButton(page, 'Turn off');

    await expect(
      page.getByRole('dialog').getByRole('button', { name: 'Morning flow' }),
    ).toBeVisible();
  });
});

test('signing out returns to Welcome and revokes the session', async ({ server, openApp }) => {
  const user = await createUser(server);
  const page = await openApp(user);

  await openProfileRow(page, 'Sign out');
  await pressDialogButton(page, 'Sign out');

  await expect(page.getByRole('heading', { name: 'Welcome' })).toBeVisible();
  await expect.poll(async () => (await user.get('/me')).status).toBe(401);
});

test('Help expands an answer', async ({ server, openApp }) => {
  const page = await openApp(await createUser(server));
  await openProfileRow(page, 'Help');

  await pressButton(page, 'How long is my place held?');

  await expect(page.getByText('For 15 minutes while you pay')).toBeVisible();
});
