import type { FeedItem, Message } from '@unfurl/contract';
import { createUser, followTeacher, reserveSeat, type TestUser } from './factories.ts';
import { getBody } from './httpClient.ts';

export function messageFollowers(
  teacher: TestUser,
  text = 'Breathe out for twice as long.',
  fields: object = {},
): Promise<Message> {
  return getBody(teacher.post('/messages', { audience: 'followers', text, ...fields }));
}

export function messageAttendees(
  teacher: TestUser,
  event: { id: string },
  text = 'Bring a blanket.',
): Promise<Message> {
  return getBody(teacher.post('/messages', { audience: 'event', eventId: event.id, text }));
}

export async function createFollower(teacher: TestUser) {
  const follower = await createUser(teacher.server);
  await followTeacher(follower, teacher);
  return follower;
}

/** Returns a user with a confirmed booking of the free event, who does not follow its teacher. */
export async function createAttendee(teacher: TestUser, event: { id: string }) {
  const attendee = await createUser(teacher.server);
  return { ...attendee, booking: await reserveSeat(attendee, event) };
}

export function getFeedItemId(item: FeedItem) {
  return item.kind === 'event' ? item.event.id : item.message.id;
}

export async function listFeedIds(user: TestUser): Promise<string[]> {
  const { items } = await getBody(user.get('/feed', { limit: 100 }));
  return items.map(getFeedItemId);
}
