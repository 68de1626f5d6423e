import { followSchema, pageQuerySchema } from '@unfurl/contract';
import type { ServerContext } from '../../context.ts';
import type { Feature } from '../../feature.ts';
import { parseInput } from '../../http/parseInput.ts';
import { defineRoute, getIdParam } from '../../http/route.ts';
import { followTeacher, listFollowedTeachers, unfollowTeacher } from './follows.ts';

export function createFollowsFeature(context: ServerContext): Feature {
  return {
    routes: [
      defineRoute('GET /follows', ({ request, userId }) =>
        listFollowedTeachers(context.db, userId, parseInput(pageQuerySchema, request.query)),
      ),
      defineRoute('POST /follows', ({ request, userId }) =>
        followTeacher(context, userId, parseInput(followSchema, request.body).teacherId),
      ),
      defineRoute('DELETE /follows/:teacherId', ({ request, userId }) =>
        unfollowTeacher(context.db, userId, getIdParam(request, 'teacherId')),
      ),
    ],
  };
}
