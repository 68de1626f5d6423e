import type { Booking, YogaEvent } from '@unfurl/contract';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { createSession, findOrCreateUser } from '../../server/src/features/auth/sessions.ts';
import { createHttpClient, getBody } from './httpClient.ts';
import type { TestServer } from './testServer.ts';

export const BERLIN = { lat: 52.52, lng: 13.405 };

/** Returns a signed-in, onboarded user, who is also an HTTP client. `fields` go to `PATCH /me`. */
export async function createUser(server: TestServer, fields: object = {}) {
  const email = `${randomUUID()}@example.com`;
  const id = await findOrCreateUser(server.context, email);
  const { token } = await createSession(server.context, id);
  const client = createHttpClient(server.url, token);
  const user = await getBody(client.patch('/me', { displayName: 'Sam Student', ...fields }));
  return { ...client, server, id, email, token, displayName: user.displayName as string };
}

export type TestUser = Awaited<ReturnType<typeof createUser>>;

/** `fields` other than `displayName` go to `PUT /me/teacher`. */
export async function createTeacher(server: TestServer, fields: Record<string, unknown> = {}) {
  const { displayName = 'Mira Shah', ...profile } = fields;
  const teacher = await createUser(server, { displayName });
  await getBody(
    teacher.put('/me/teacher', {
      bio: 'Slow, strong flows for busy people.',
      styles: ['vinyasa'],
      primaryCity: 'Berlin',
      primaryLat: BERLIN.lat,
      primaryLng: BERLIN.lng,
      ...profile,
    }),
  );
  return teacher;
}

/**
 * Returns the body of a free, one-hour vinyasa class in Berlin that starts in three days. A
 * `startAt` that is a wall time needs its own `endAt`.
 */
export function buildEventInput(server: TestServer, fields: Record<string, unknown> = {}) {
  const startAt = String(fields.startAt ?? server.clock.getTimeAfter({ days: 3 }));
  const location =
    fields.mode === 'online'
      ? { onlineUrl: 'https://video.example.com/room' }
      : { venueName: 'Fern Studio', address: 'Torstraße 1, Berlin', ...BERLIN };
  return {
    title: 'Slow flow',
    type: 'class',
    styles: ['vinyasa'],
    startAt,
    endAt: new Date(Date.parse(startAt) + 3_600_000).toJSON(),
    timezone: 'Europe/Berlin',
    mode: 'in_person',
    ...location,
    capacity: 10,
    priceMinor: 0,
    currency: 'EUR',
    description: 'An unhurried hour for hips and shoulders.',
    ...fields,
  };
}

export function createDraft(
  teacher: TestUser,
  fields?: Record<string, unknown>,
): Promise<YogaEvent> {
  return getBody(teacher.post('/events', buildEventInput(teacher.server, fields)));
}

/** Creates and publishes an event. */
export async function createEvent(
  teacher: TestUser,
  fields?: Record<string, unknown>,
): Promise<YogaEvent> {
  const draft = await createDraft(teacher, fields);
  return getBody(teacher.post(`/events/${draft.id}/publish`));
}

export function reserveSeat(student: TestUser, event: { id: string }): Promise<Booking> {
  return getBody(student.post(`/events/${event.id}/bookings`));
}

export async function followTeacher(student: TestUser, teacher: { id: string }) {
  await getBody(student.post('/follows', { teacherId: teacher.id }));
}

export function createSolidImage(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

export function buildPhotoForm(bytes: Buffer) {
  const form = new FormData();
  form.set('photo', new Blob([new Uint8Array(bytes)]), 'photo.jpg');
  return form;
}

/** Uploads a small photo and returns its URL. */
export async function uploadPhoto(user: TestUser): Promise<string> {
  const jpeg = await createSolidImage(64, 48).jpeg().toBuffer();
  return (await getBody(user.post('/photos', buildPhotoForm(jpeg)))).url;
}
