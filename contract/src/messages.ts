import type { YogaEvent } from './events.ts';
import type { PersonSummary } from './users.ts';

export const MESSAGE_AUDIENCES = ['followers', 'event'] as const;

export type MessageAudience = (typeof MESSAGE_AUDIENCES)[number];

export interface Message {
  id: string;
  authorId: string;
  author: PersonSummary;
  audience: MessageAudience;
  eventId: string | null;
  eventTitle: string | null;
  text: string;
  imageUrl: string | null;
  createdAt: string;
}

export type FeedItem = { kind: 'event'; event: YogaEvent } | { kind: 'message'; message: Message };
