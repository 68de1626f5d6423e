import sharp from 'sharp';
import { expect, test } from 'vitest';
import {
  buildPhotoForm,
  createSolidImage,
  createUser,
  uploadPhoto,
} from '../../support/factories.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';

const server = setUpTestServer();

async function postPhoto(bytes) {
  const user = await createUser(server);
  return user.post('/photos', buildPhotoForm(bytes));
}

async function fetchMetadata(url) {
  const response = await fetch(url);
  return sharp(await response.arrayBuffer()).metadata();
}

test('a photo is stored upright', async () => {
  const { body } = await postPhoto(
    await createSolidImage(200, 100).withMetadata({ orientation: 6 }).jpeg().toBuffer(),
  );
  expect(await fetchMetadata(body.url)).toMatchObject({ width: 100, height: 200 });
});

test('metadata is removed', async () => {
  const exif = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '52/1 31/1 0/1' } };
  const { body } = await postPhoto(
    await createSolidImage(200, 100).withExif(exif).jpeg().toBuffer(),
  );
  expect((await fetchMetadata(body.url)).exif).toBeUndefined();
});

test('each size limits the longest side', async () => {
  const { body } = await postPhoto(await createSolidImage(3000, 2000).png().toBuffer());
  const variants = await Promise.all(
    ['small', 'medium', 'large'].map(size => fetchMetadata(`${body.url}?size=${size}`)),
  );
  expect(variants.map(variant => variant.width)).toEqual([384, 1024, 1920]);
});

test('a photo is served cacheably', async () => {
  const response = await fetch(await uploadPhoto(await createUser(server)));
  expect(response.headers.get('cache-control')).toContain('immutable');
});

test.each([
  ['text', 'not an image'],
  ['an empty file', ''],
  ['an SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
])('%s is refused', async (_name, content) => {
  const response = await postPhoto(Buffer.from(content));
  expect(response).toMatchObject({
    status: 422,
    body: { error: { fields: { photo: expect.any(String) } } },
  });
});

test('a file over 15 MB is refused', async () => {
  const response = await postPhoto(Buffer.alloc(16 * 1024 * 1024));
  expect(response.status).toBe(413);
  expect(response.body.error.message).toContain('15 MB');
});

test('an image over 64 megapixels is refused', async () => {
  const response = await postPhoto(
    await createSolidImage(8001, 8000).jpeg({ optimiseCoding: false }).toBuffer(),
  );
  expect(response.status).toBe(413);
  expect(response.body.error.message).toContain('64 megapixels');
});

test('a periodic job deletes only the photos that are unused after a day', async () => {
  const user = await createUser(server);
  const [usedUrl, unusedUrl] = [await uploadPhoto(user), await uploadPhoto(user)];
  await user.patch('/me', { photoUrl: usedUrl });
  server.clock.advanceBy({ hours: 25 });
  const recentUrl = await uploadPhoto(user);

  await server.runPeriodicJobs();

  const responses = await Promise.all([usedUrl, recentUrl, unusedUrl].map(url => fetch(url)));
  expect(responses.map(response => response.status)).toEqual([200, 200, 404]);
});
