import { userPatchSchema } from '@unfurl/contract';
import type { ServerContext } from '../../context.ts';
import type { Feature } from '../../feature.ts';
import { parseInput } from '../../http/parseInput.ts';
import { defineRoute } from '../../http/route.ts';
import { getUser } from './getUser.ts';
import { patchUser } from './patchUser.ts';

export function createAccountsFeature(context: ServerContext): Feature {
  return {
    routes: [
      defineRoute('GET /me', ({ userId }) => getUser(context.db, userId)),
      defineRoute('PATCH /me', ({ request, userId }) =>
        patchUser(context, userId, parseInput(userPatchSchema, request.body)),
      ),
    ],
  };
}
