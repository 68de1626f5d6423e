import * as yup from 'yup';
import type { YogaEvent } from './events.ts';
import { createEnumField, createIdField, createTextField } from './fields.ts';
import { pageQuerySchema } from './paging.ts';
import { photoUrlField } from './photos.ts';
import type { PersonSummary } from './users.ts';

export const MAX_MESSAGE_LENGTH = 1000;
const MESSAGE_AUDIENCES = ['followers', 'event'] as const;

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

export const messageInputSchema = yup.object({
  audience: createEnumField(MESSAGE_AUDIENCES).required('Choose who gets this message'),
  // Ignoring a stray eventId would send a message meant for attendees to every follower.
  eventId: createIdField()
    .nullable()
    .default(null)
    .when('audience', {
      is: 'event',
      then: field => field.required('Choose an event'),
      otherwise: field => field.oneOf([null], 'Leave the event out of a message to followers'),
    }),
  text: createTextField({
    noun: 'a message',
    min: 1,
    max: MAX_MESSAGE_LENGTH,
    multiline: true,
  }).required('Enter a message'),
  imageUrl: photoUrlField.default(null),
});

export type MessageInput = yup.InferType<typeof messageInputSchema>;

/** `authorId` defaults to the caller. */
export const messageListQuerySchema = pageQuerySchema.shape({ authorId: createIdField() });

/** Without `eventId`, the audience is the caller's followers. */
export const audienceQuerySchema = yup.object({ eventId: createIdField() });

export interface AudienceSize {
  recipientCount: number;
}
