import { pageQuerySchema, scheduleQuerySchema, scheduleSummaryQuerySchema } from '@unfurl/contract';
import type { ServerContext } from '../../context.ts';
import type { Feature } from '../../feature.ts';
import { parseInput } from '../../http/parseInput.ts';
import { defineRoute, getIdParam } from '../../http/route.ts';
import { parseTimeZone } from '../../utils/timeZones.ts';
import { createViewer } from '../../views/viewer.ts';
import { getScheduleSummary } from './getScheduleSummary.ts';
import { listOverlaps } from './listOverlaps.ts';
import { listSchedule } from './listSchedule.ts';

export function createScheduleFeature(context: ServerContext): Feature {
  return {
    routes: [
      defineRoute('GET /schedule', ({ request, userId }) => {
        const query = parseInput(scheduleQuerySchema, request.query);
        return listSchedule(context.db, createViewer(context, userId), query);
      }),
      defineRoute('GET /schedule/summary', ({ request, userId }) => {
        const { tz } = parseInput(scheduleSummaryQuerySchema, request.query);
        return getScheduleSummary(
          context.db,
          createViewer(context, userId),
          parseTimeZone(tz, 'tz'),
        );
      }),
      defineRoute('GET /events/:id/overlaps', ({ request, userId }) => {
        const query = parseInput(pageQuerySchema, request.query);
        return listOverlaps(context.db, createViewer(context, userId), getIdParam(request), query);
      }),
    ],
  };
}
