import type { ServerContext } from '../../context.ts';
import type { Feature } from '../../feature.ts';
import { defineRoute } from '../../http/route.ts';
import { createViewer } from '../../views/viewer.ts';
import { listDeletionBlockers } from './blockers.ts';
import { deleteUser } from './deleteUser.ts';
import { disableTeacherMode, getSavedTeacherProfile } from './teacherMode.ts';

export function createDeletionFeature(context: ServerContext): Feature {
  const { db } = context;
  return {
    routes: [
      defineRoute('GET /me/deletion-blockers', async ({ userId }) => ({
        blockers: await listDeletionBlockers(db, createViewer(context, userId)),
      })),
      defineRoute('DELETE /me', ({ userId }) => deleteUser(context, userId)),
      defineRoute('GET /me/teacher', ({ userId }) => getSavedTeacherProfile(db, userId)),
      defineRoute('DELETE /me/teacher', ({ userId }) =>
        disableTeacherMode(db, createViewer(context, userId)),
      ),
    ],
  };
}
