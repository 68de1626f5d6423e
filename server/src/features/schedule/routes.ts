import type { ServerContext } from '../../context.ts';
import type { Feature } from '../../feature.ts';

export function createScheduleFeature(_context: ServerContext): Feature {
  return { routes: [] };
}
