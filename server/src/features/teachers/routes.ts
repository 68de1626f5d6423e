import { teacherProfileSchema } from '@unfurl/contract';
import type { ServerContext } from '../../context.ts';
import type { Feature } from '../../feature.ts';
import { parseInput } from '../../http/parseInput.ts';
import { defineRoute, getIdParam } from '../../http/route.ts';
import { getTeacher } from './getTeacher.ts';
import { saveTeacherProfile } from './saveTeacherProfile.ts';

export function createTeachersFeature({ db }: ServerContext): Feature {
  return {
    routes: [
      defineRoute('GET /teachers/:id', ({ request, userId }) =>
        getTeacher(db, userId, getIdParam(request)),
      ),
      defineRoute('PUT /me/teacher', ({ request, userId }) =>
        saveTeacherProfile(db, userId, parseInput(teacherProfileSchema, request.body)),
      ),
    ],
  };
}
