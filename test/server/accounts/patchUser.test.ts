import { expect, test } from 'vitest';
import { createUser, uploadPhoto } from '../../support/factories.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';

const server = setUpTestServer();
const HOME = { homeName: 'Kreuzberg', homeLat: 52.5, homeLng: 13.4 };

test('an omitted field keeps its value', async () => {
  const user = await createUser(server, { styles: ['yin'], ...HOME });
  const { body } = await user.patch('/me', { displayName: '  Ana López ' });
  expect(body).toMatchObject({ displayName: 'Ana López', styles: ['yin'], ...HOME });
});

test('clearing the home position clears its name', async () => {
  const user = await createUser(server, HOME);
  const { body } = await user.patch('/me', { homeLat: null, homeLng: null });
  expect(body).toMatchObject({ homeName: null, homeLat: null, homeLng: null });
});

test('a name is measured in code points', async () => {
  const user = await createUser(server);
  expect((await user.patch('/me', { displayName: '🧘'.repeat(60) })).status).toBe(200);
  expect((await user.patch('/me', { displayName: '🧘'.repeat(61) })).status).toBe(422);
});

test('the invisible joiner inside an emoji is kept', async () => {
  const displayName = '🧘\u200D♀\uFE0F';
  expect((await createUser(server, { displayName })).displayName).toBe(displayName);
});

test.each([
  ['displayName', { displayName: '   ' }],
  ['displayName', { displayName: '\u200B \u3164' }],
  ['displayName', { displayName: 'a\u0000b' }],
  ['displayName', { displayName: 'a\ud800' }],
  ['homeLng', { homeLat: 52.5 }],
  ['homeLat', { homeLat: 91, homeLng: 0 }],
  ['styles', { styles: ['pilates'] }],
  ['photoUrl', { photoUrl: 'https://example.com/a.jpg' }],
])('%s is named in the refusal of %j', async (field, patch) => {
  const user = await createUser(server);
  expect((await user.patch('/me', patch)).body.error.fields).toHaveProperty(field);
});

test("another user's upload is refused as a profile photo", async () => {
  const photoUrl = await uploadPhoto(await createUser(server));
  const user = await createUser(server);
  expect((await user.patch('/me', { photoUrl })).status).toBe(422);
});
