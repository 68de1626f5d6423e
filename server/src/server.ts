import type { RequestHandler } from 'express';
import { once } from 'node:events';
import type { Server } from 'node:http';
import { mountApplication } from './application.ts';
import { closeInfrastructure, type ServerContext } from './context.ts';
import { migrateDatabase } from './db/migrate.ts';
import { backfillLocalities } from './features/events/backfillLocalities.ts';
import { startGazetteerLoad } from './features/places/gazetteer.ts';
import { createExpressServer } from './http/expressServer.ts';
import { startJobRunner } from './jobs/jobRunner.ts';
import { StartupError, type ServerSettings } from './settings.ts';

const SHUTDOWN_TIMEOUT_MS = 10_000;
const LISTEN_BACKLOG = 4096;

async function openPort(httpServer: Server, { host, port }: ServerSettings): Promise<void> {
  httpServer.listen({ host, port, backlog: LISTEN_BACKLOG });
  await once(httpServer, 'listening').catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(
      `Cannot listen on ${host}:${port} (${error.code}). Set PORT to a free port.`,
    );
  });
}

async function drainConnections(httpServer: Server): Promise<void> {
  const timeout = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  // close() ends only the connections that are idle at that moment.
  const interval = setInterval(() => httpServer.closeIdleConnections(), 100);
  await once(httpServer.close(), 'close');
  clearTimeout(timeout);
  clearInterval(interval);
}

/** Migrates, serves and runs jobs. The returned function shuts all of it down gracefully. */
export async function startServer(
  context: ServerContext,
  middleware: RequestHandler[] = [],
): Promise<() => Promise<void>> {
  const { settings, logger, clock } = context;
  const startedAt = clock.now();
  await migrateDatabase(settings.databaseUrl, logger);

  const { app, httpServer } = createExpressServer();
  const application = await mountApplication(context, { app, httpServer }, middleware);
  await openPort(httpServer, settings);
  const stopJobRunner = await startJobRunner(context, application.jobs);
  const stopGazetteerLoad = settings.loadGazetteer
    ? startGazetteerLoad(context, (db, signal) => backfillLocalities(db, startedAt, signal))
    : null;
  logger.info({ host: settings.host, port: settings.port }, 'server started');

  return async () => {
    await Promise.all([
      drainConnections(httpServer),
      application.closeSockets(),
      stopJobRunner(),
      stopGazetteerLoad?.(),
    ]);
    context.mailer.close();
    await closeInfrastructure(context);
    logger.info('server stopped');
  };
}
