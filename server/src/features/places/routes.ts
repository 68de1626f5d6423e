import { nearestPlaceQuerySchema, placeQuerySchema } from '@unfurl/contract';
import type { ServerContext } from '../../context.ts';
import type { Feature } from '../../feature.ts';
import { HttpError } from '../../http/httpError.ts';
import { parseInput } from '../../http/parseInput.ts';
import { defineRoute } from '../../http/route.ts';
import { findNearestTown } from './findNearestTown.ts';
import { isGazetteerLoaded } from './gazetteer.ts';
import { suggestPlaces } from './suggestPlaces.ts';

export function createPlacesFeature({ db }: ServerContext): Feature {
  async function requireGazetteer(): Promise<void> {
    if (await isGazetteerLoaded(db)) return;
    throw new HttpError('unavailable', 'Places are still loading. Try again in a minute.', {
      retryAfterSeconds: 30,
    });
  }

  return {
    routes: [
      defineRoute('GET /places', async ({ request }) => {
        const query = parseInput(placeQuerySchema, request.query);
        await requireGazetteer();
        return suggestPlaces(db, query);
      }),
      defineRoute('GET /places/nearest', async ({ request }) => {
        const point = parseInput(nearestPlaceQuerySchema, request.query);
        await requireGazetteer();
        const town = await findNearestTown(db, point);
        if (!town) throw new HttpError('not_found', 'There is no town near this position.');
        return town;
      }),
    ],
  };
}
