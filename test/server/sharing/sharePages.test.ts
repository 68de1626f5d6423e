import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  createDraft,
  createEvent,
  createTeacher,
  createUser,
  reserveSeat,
  uploadPhoto,
} from '../../support/factories.ts';
import { getBody } from '../../support/httpClient.ts';
import { runModeration } from '../../support/safety.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';

const server = setUpTestServer();
const MARKUP = '"><script>alert(1)</script>';
let teacher;

beforeEach(async () => {
  teacher = await createTeacher(server);
});

const getEventPage = ({ id }) => server.anonymous.get(`/share/events/${id}`);
const getTeacherPage = ({ id }) => server.anonymous.get(`/share/teachers/${id}`);

describe('an event’s page', () => {
  test('links to the event in the app', async () => {
    const event = await createEvent(teacher);

    expect((await getEventPage(event)).body).toContain(`href="unfurl://events/${event.id}"`);
  });

  test('shows the venue’s wall time', async () => {
    const event = await createEvent(teacher, {
      startAt: '2027-03-17T00:30:00Z',
      timezone: 'America/New_York',
    });

    expect((await getEventPage(event)).body).toMatch(/16 Mar 2027, 20:30\s?–\s?21:30/);
  });

  test('gives link previews the title and photo', async () => {
    const event = await createEvent(teacher, { imageUrl: await uploadPhoto(teacher) });

    const { body } = await getEventPage(event);

    expect(body).toContain('property="og:title" content="Slow flow"');
    expect(body).toContain(`property="og:image" content="${event.imageUrl}?size=medium"`);
  });

  test('omits a private address, the exact point and the attendees', async () => {
    const event = await createEvent(teacher, {
      address: 'Hidden Lane 7',
      addressPrivate: true,
      lat: 52.51234,
    });
    await reserveSeat(await createUser(server, { displayName: 'Ana López' }), event);

    expect(await getBody(getEventPage(event))).not.toMatch(/Hidden Lane|52\.512|López/);
  });

  test('omits the online link', async () => {
    const event = await createEvent(teacher, { mode: 'online' });

    expect(await getBody(getEventPage(event))).not.toContain(event.onlineUrl);
  });

  test('reports a cancellation without the teacher’s note', async () => {
    const event = await createEvent(teacher);
    await getBody(teacher.post(`/events/${event.id}/cancel`, { note: 'I am unwell' }));

    const { body } = await getEventPage(event);

    expect(body).toContain('This event was cancelled');
    expect(body).not.toContain('unwell');
  });

  test('escapes the teacher’s text', async () => {
    const event = await createEvent(teacher, {
      title: MARKUP,
      description: MARKUP,
      venueName: MARKUP,
    });

    expect(await getBody(getEventPage(event))).not.toContain('<script>');
  });

  test('does not exist for a draft', async () => {
    expect((await getEventPage(await createDraft(teacher))).status).toBe(404);
  });

  test('does not exist while the teacher is suspended', async () => {
    const event = await createEvent(teacher);
    await runModeration(server, 'suspend', teacher.email);

    expect((await getEventPage(event)).status).toBe(404);
  });

  test.each([
    ['an unknown', randomUUID()],
    ['a malformed', '42'],
  ])('is an HTML 404 for %s id', async (_description, id) => {
    const { status, body } = await getEventPage({ id });

    expect(status).toBe(404);
    expect(body).toContain('<h1>No longer available</h1>');
  });
});

describe('a teacher’s page', () => {
  test('links to the teacher in the app', async () => {
    expect((await getTeacherPage(teacher)).body).toContain(
      `href="unfurl://teachers/${teacher.id}"`,
    );
  });

  test('lists published events and no drafts', async () => {
    await createEvent(teacher, { title: 'Morning flow' });
    await createDraft(teacher, { title: 'Unfinished retreat' });

    const { body } = await getTeacherPage(teacher);

    expect(body).toContain('Morning flow');
    expect(body).not.toContain('Unfinished retreat');
  });

  test('omits the e-mail address and home area', async () => {
    await getBody(teacher.patch('/me', { homeName: 'Potsdam', homeLat: 52.391, homeLng: 13.064 }));

    expect(await getBody(getTeacherPage(teacher))).not.toMatch(/@example\.com|Potsdam|52\.391/);
  });

  test('escapes the teacher’s text', async () => {
    const author = await createTeacher(server, { displayName: MARKUP, bio: MARKUP });

    expect(await getBody(getTeacherPage(author))).not.toContain('<script>');
  });

  test('does not exist for a student', async () => {
    expect((await getTeacherPage(await createUser(server))).status).toBe(404);
  });
});
