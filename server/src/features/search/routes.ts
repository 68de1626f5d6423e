import {
  eventFiltersSchema,
  eventPinsQuerySchema,
  eventSearchSchema,
  teacherSearchSchema,
  teacherSuggestionsQuerySchema,
} from '@unfurl/contract';
import type { ServerContext } from '../../context.ts';
import type { Feature } from '../../feature.ts';
import { parseInput } from '../../http/parseInput.ts';
import { defineRoute } from '../../http/route.ts';
import { createViewer } from '../../views/viewer.ts';
import { listEventPins } from './listEventPins.ts';
import { countEvents, searchEvents } from './searchEvents.ts';
import { searchTeachers } from './searchTeachers.ts';
import { suggestTeachers } from './suggestTeachers.ts';

export function createSearchFeature(context: ServerContext): Feature {
  const { db } = context;
  return {
    routes: [
      defineRoute('GET /events', ({ request, userId }) =>
        searchEvents(
          db,
          createViewer(context, userId),
          parseInput(eventSearchSchema, request.query),
        ),
      ),
      defineRoute('GET /event-count', ({ request, userId }) =>
        countEvents(
          db,
          createViewer(context, userId),
          parseInput(eventFiltersSchema, request.query),
        ),
      ),
      defineRoute('GET /event-pins', ({ request, userId }) =>
        listEventPins(
          db,
          createViewer(context, userId),
          parseInput(eventPinsQuerySchema, request.query),
        ),
      ),
      defineRoute('GET /teachers', ({ request, userId }) =>
        searchTeachers(db, userId, parseInput(teacherSearchSchema, request.query)),
      ),
      defineRoute('GET /teacher-suggestions', ({ request, userId }) =>
        suggestTeachers(db, userId, parseInput(teacherSuggestionsQuerySchema, request.query)),
      ),
    ],
  };
}
