import type { Server } from 'node:http';
import type { ServerContext } from '../context.ts';
import type { SessionLookup } from '../http/route.ts';

export async function startSocketServer(
  _context: ServerContext,
  _httpServer: Server,
  _findSession: SessionLookup,
): Promise<() => Promise<void>> {
  return async () => {};
}
