import {
  eventCancellationSchema,
  eventInputSchema,
  seriesScopeSchema,
  type YogaEvent,
} from '@unfurl/contract';
import type { ServerContext } from '../../context.ts';
import type { Feature } from '../../feature.ts';
import type { JsonText } from '../../http/jsonText.ts';
import { parseInput } from '../../http/parseInput.ts';
import { defineRoute, getIdempotencyKey, getIdParam } from '../../http/route.ts';
import { definePeriodicJob, EVERY_MINUTE } from '../../jobs/job.ts';
import { createViewer } from '../../views/viewer.ts';
import { cancelOwnEvent } from './cancelEvents.ts';
import { completeEndedEvents } from './completeEndedEvents.ts';
import { createEvent } from './createEvent.ts';
import { editEvent } from './editEvent.ts';
import { getEvent } from './getEvent.ts';
import { publishEvent } from './publishEvent.ts';

export function createEventsFeature(context: ServerContext): Feature {
  function readEvent(userId: string, eventId: string): Promise<JsonText<YogaEvent>> {
    return getEvent(context.db, createViewer(context, userId), eventId);
  }

  return {
    routes: [
      defineRoute('GET /events/:id', ({ request, userId }) =>
        readEvent(userId, getIdParam(request)),
      ),
      defineRoute(
        'POST /events',
        async ({ request, userId }) => {
          const input = parseInput(eventInputSchema, request.body);
          return readEvent(
            userId,
            await createEvent(context, userId, input, getIdempotencyKey(request)),
          );
        },
        { status: 201 },
      ),
      defineRoute('PATCH /events/:id', async ({ request, userId }) => {
        const eventId = getIdParam(request);
        const { scope } = parseInput(seriesScopeSchema, request.body);
        await editEvent(context, { teacherId: userId, eventId, scope }, request.body ?? {});
        return readEvent(userId, eventId);
      }),
      defineRoute('POST /events/:id/publish', async ({ request, userId }) => {
        const eventId = getIdParam(request);
        await publishEvent(context, userId, eventId);
        return readEvent(userId, eventId);
      }),
      defineRoute('POST /events/:id/cancel', async ({ request, userId }) => {
        const eventId = getIdParam(request);
        const { scope, note } = parseInput(eventCancellationSchema, request.body);
        await cancelOwnEvent(context, { teacherId: userId, eventId, scope }, note);
        return readEvent(userId, eventId);
      }),
    ],
    jobs: [
      definePeriodicJob('complete_ended_events', EVERY_MINUTE, () => completeEndedEvents(context)),
    ],
  };
}
