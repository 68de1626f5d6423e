import { eventInputSchema } from '@unfurl/contract';
import type { ServerContext } from '../../context.ts';
import type { Feature } from '../../feature.ts';
import { parseInput } from '../../http/parseInput.ts';
import { defineRoute, getIdParam } from '../../http/route.ts';
import { createViewer } from '../../views/viewer.ts';
import { createEvent } from './createEvent.ts';
import { getEvent } from './getEvent.ts';
import { publishEvent } from './publishEvent.ts';

export function createEventsFeature(context: ServerContext): Feature {
  return {
    routes: [
      defineRoute('GET /events/:id', ({ request, userId }) =>
        getEvent(context.db, createViewer(context, userId), getIdParam(request)),
      ),
      defineRoute(
        'POST /events',
        async ({ request, userId }) => {
          const eventId = await createEvent(
            context,
            userId,
            parseInput(eventInputSchema, request.body),
          );
          return getEvent(context.db, createViewer(context, userId), eventId);
        },
        { status: 201 },
      ),
      defineRoute('POST /events/:id/publish', async ({ request, userId }) => {
        await publishEvent(context, userId, getIdParam(request));
        return getEvent(context.db, createViewer(context, userId), getIdParam(request));
      }),
    ],
  };
}
