import type { RequestHandler } from 'express';
import type { ServerContext } from './context.ts';
import { createSessionLookup } from './features/auth/sessions.ts';
import { createAccountsFeature } from './features/accounts/routes.ts';
import { createAuthFeature } from './features/auth/routes.ts';
import { createBookingsFeature } from './features/bookings/routes.ts';
import { createCalendarFeature } from './features/calendar/routes.ts';
import { createDeletionFeature } from './features/deletion/routes.ts';
import { createEventsFeature } from './features/events/routes.ts';
import { createFeedFeature } from './features/feed/routes.ts';
import { createFollowsFeature } from './features/follows/routes.ts';
import { createMessagesFeature } from './features/messages/routes.ts';
import { createNotificationsFeature } from './features/notifications/routes.ts';
import { createPaymentsFeature } from './features/payments/routes.ts';
import { createPhotosFeature } from './features/photos/routes.ts';
import { createPlacesFeature } from './features/places/routes.ts';
import { createSafetyFeature } from './features/safety/routes.ts';
import { createScheduleFeature } from './features/schedule/routes.ts';
import { createSearchFeature } from './features/search/routes.ts';
import { createSharingFeature } from './features/sharing/routes.ts';
import { createSocialFeature } from './features/social/routes.ts';
import { createStudioFeature } from './features/studio/routes.ts';
import { createSystemFeature } from './features/system/routes.ts';
import { createTeachersFeature } from './features/teachers/routes.ts';
import type { ExpressServer } from './http/expressServer.ts';
import { mountRoutes } from './http/mountRoutes.ts';
import type { Route } from './http/route.ts';
import type { JobHandler } from './jobs/job.ts';
import { startSocketServer } from './realtime/socketServer.ts';

// Express tries routes in this order, so the busiest features come first.
const FEATURE_FACTORIES = [
  createBookingsFeature,
  createSearchFeature,
  createFeedFeature,
  createScheduleFeature,
  createEventsFeature,
  createPhotosFeature,
  createPlacesFeature,
  createAccountsFeature,
  createAuthFeature,
  createSocialFeature,
  createFollowsFeature,
  createTeachersFeature,
  createPaymentsFeature,
  createCalendarFeature,
  createStudioFeature,
  createMessagesFeature,
  createNotificationsFeature,
  createSafetyFeature,
  createDeletionFeature,
  createSharingFeature,
  createSystemFeature,
];

export interface Application {
  routes: Route[];
  jobs: JobHandler[];
  closeSockets: () => Promise<void>;
}

/** Makes `httpServer` serve the API and the WebSocket. The database must be migrated. */
export async function mountApplication(
  context: ServerContext,
  { app, httpServer }: ExpressServer,
  middleware: RequestHandler[],
): Promise<Application> {
  const features = FEATURE_FACTORIES.map(createFeature => createFeature(context));
  const routes = features.flatMap(feature => feature.routes);
  const jobs = features.flatMap(feature => feature.jobs ?? []);
  const findSession = createSessionLookup(context);

  mountRoutes(app, context, { routes, findSession, middleware });
  const closeSockets = await startSocketServer(context, httpServer, findSession);
  return { routes, jobs, closeSockets };
}
