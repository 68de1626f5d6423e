import type { ServerContext } from '../../context.ts';
import type { Feature } from '../../feature.ts';

export function createPlacesFeature(_context: ServerContext): Feature {
  return { routes: [] };
}
