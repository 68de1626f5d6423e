import type { Infrastructure } from '../../context.ts';
import type { Queryable } from '../../db/database.ts';

export function startGazetteerLoad(_context: Infrastructure): () => Promise<void> {
  return async () => {};
}

export async function isGazetteerLoaded(_db: Queryable): Promise<boolean> {
  return false;
}
