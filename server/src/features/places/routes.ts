import { pointQuerySchema, placeQuerySchema } from '@unfurl/contract';
import type { ServerContext } from '../../context.ts';
import type { Feature } from '../../feature.ts';
import { HttpError } from '../../http/httpError.ts';
import { parseInput } from '../../http/parseInput.ts';
import { defineRoute } from '../../http/route.ts';
import { findNearestTown } from './findNearestTown.ts';
import { requireGazetteer } from './gazetteer.ts';
import { suggestPlaces } from './suggestPlaces.ts';

export function createPlacesFeature({ db }: ServerContext): Feature {
  return {
    routes: [
      defineRoute('GET /places', async ({ request }) => {
        const query = parseInput(placeQuerySchema, request.query);
        await requireGazetteer(db);
        return suggestPlaces(db, query);
      }),
      defineRoute('GET /places/nearest', async ({ request }) => {
        const point = parseInput(pointQuerySchema, request.query);
        await requireGazetteer(db);
        const town = await findNearestTown(db, point);
        if (!town) throw new HttpError('not_found', 'There is no town near this position.');
        return town;
      }),
    ],
  };
}
