import { beforeEach, expect, test, vi } from 'vitest';
import { createEventWriter, publishEvent } from '../../src/services/eventWriter';
import { createHttpClient } from '../../src/services/httpClient';
import { RequestError } from '../../src/services/requestError';
import { buildEventInput, createTeacher } from '../support/factories.ts';
import { setUpTestServer } from '../support/setUpTestServer.ts';

const server = setUpTestServer();
let api;
let writeEvent;

beforeEach(async () => {
  const { token } = await createTeacher(server);
  api = createHttpClient({
    serverUrl: server.url,
    getToken: () => token,
    onUnauthenticated: vi.fn(),
    onServerResponse: vi.fn(),
    onNoResponse: vi.fn(),
  });
  writeEvent = createEventWriter(api, { eventId: null, idempotencyKey: 'editor-session' });
});

function saveFields(fields) {
  return writeEvent(buildEventInput(server, fields), 'following');
}

function dropNextPostResponse() {
  const { post } = api;
  vi.spyOn(api, 'post').mockImplementationOnce(async (...parameters) => {
    await post(...parameters);
    throw new RequestError('timeout');
  });
}

async function listTitles(group) {
  const { items } = await api.get('/studio/events', { query: { group } });
  return items.map(event => event.title);
}

test('a retry after a timeout leaves one draft with the latest edits', async () => {
  dropNextPostResponse();
  await expect(saveFields({ title: 'First title' })).rejects.toMatchObject({ kind: 'timeout' });

  await saveFields({ title: 'Second title' });

  expect(await listTitles('draft')).toEqual(['Second title']);
});

test('saving again can turn the draft into a series', async () => {
  await saveFields({ repeatWeeklyUntil: null });

  const { id } = await saveFields({ repeatWeeklyUntil: '2027-03-18' });
  await publishEvent(api, id);

  expect(await listTitles('published')).toHaveLength(3);
});

test('edits made after a publish timed out reach every published date', async () => {
  const { id } = await saveFields({ title: 'First title', repeatWeeklyUntil: '2027-03-11' });
  dropNextPostResponse();
  await expect(publishEvent(api, id)).rejects.toMatchObject({ kind: 'timeout' });

  await saveFields({ title: 'Second title', repeatWeeklyUntil: '2027-03-11' });

  expect(await listTitles('published')).toEqual(['Second title', 'Second title']);
});
