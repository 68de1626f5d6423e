import type { ServerContext } from '../../context.ts';
import type { Feature } from '../../feature.ts';

export function createSharingFeature(_context: ServerContext): Feature {
  return { routes: [] };
}
