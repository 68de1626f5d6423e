import { audienceQuerySchema, messageInputSchema, messageListQuerySchema } from '@unfurl/contract';
import type { ServerContext } from '../../context.ts';
import type { Feature } from '../../feature.ts';
import { parseInput } from '../../http/parseInput.ts';
import { defineRoute, getIdempotencyKey, getIdParam } from '../../http/route.ts';
import { getAudienceSize } from './audience.ts';
import { deleteMessage } from './deleteMessage.ts';
import { getMessage, listMessages } from './readMessages.ts';
import { sendMessage } from './sendMessage.ts';

export function createMessagesFeature(context: ServerContext): Feature {
  const { db } = context;
  return {
    routes: [
      defineRoute(
        'POST /messages',
        async ({ request, userId }) => {
          const input = parseInput(messageInputSchema, request.body);
          const messageId = await sendMessage(context, userId, input, getIdempotencyKey(request));
          return getMessage(db, userId, messageId);
        },
        { status: 201 },
      ),
      defineRoute('GET /messages', ({ request, userId }) => {
        const { authorId = userId, ...page } = parseInput(messageListQuerySchema, request.query);
        return listMessages(db, userId, authorId, page);
      }),
      defineRoute('GET /messages/audience', ({ request, userId }) => {
        const { eventId = null } = parseInput(audienceQuerySchema, request.query);
        return getAudienceSize(db, userId, eventId);
      }),
      defineRoute('GET /messages/:id', ({ request, userId }) =>
        getMessage(db, userId, getIdParam(request)),
      ),
      defineRoute('DELETE /messages/:id', ({ request, userId }) =>
        deleteMessage(context, userId, getIdParam(request)),
      ),
    ],
  };
}
