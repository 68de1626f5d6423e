import { pageQuerySchema } from '@unfurl/contract';
import type { ServerContext } from '../../context.ts';
import type { Feature } from '../../feature.ts';
import { parseInput } from '../../http/parseInput.ts';
import { defineRoute } from '../../http/route.ts';
import { createViewer } from '../../views/viewer.ts';
import { listFeed } from './listFeed.ts';

export function createFeedFeature(context: ServerContext): Feature {
  return {
    routes: [
      defineRoute('GET /feed', ({ request, userId }) => {
        const page = parseInput(pageQuerySchema, request.query);
        return listFeed(context.db, createViewer(context, userId), page);
      }),
    ],
  };
}
