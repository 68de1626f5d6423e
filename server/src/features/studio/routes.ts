import {
  addressMatchQuerySchema,
  checkInSchema,
  pageQuerySchema,
  pointQuerySchema,
  registrationsQuerySchema,
  seriesScopeSchema,
  studioEventsQuerySchema,
  type AddressMatch,
} from '@unfurl/contract';
import type { ServerContext } from '../../context.ts';
import type { Feature } from '../../feature.ts';
import { parseInput } from '../../http/parseInput.ts';
import {
  defineRoute,
  getIdParam,
  type Endpoint,
  type PublicCall,
  type Route,
} from '../../http/route.ts';
import { createViewer, type Viewer } from '../../views/viewer.ts';
import { requireTeacher } from '../teachers/requireTeacher.ts';
import { geocodeAddress } from '../places/geocodeAddress.ts';
import { getVenueDefaults, listTimeZoneOptions, listVenues } from './editorOptions.ts';
import { listFollowers } from './listFollowers.ts';
import { getEventStats, listRegistrations, setCheckedIn } from './registrations.ts';
import { renderRegistrationsCsv } from './registrationsCsv.ts';
import { getStudioSummary, listStudioEvents } from './studioEvents.ts';

export function createStudioFeature(context: ServerContext): Feature {
  const { db } = context;

  function defineTeacherRoute(
    endpoint: Endpoint,
    handle: (viewer: Viewer, call: PublicCall) => unknown,
  ): Route {
    return defineRoute(endpoint, async call => {
      await requireTeacher(db, call.userId);
      return handle(createViewer(context, call.userId), call);
    });
  }

  return {
    routes: [
      defineTeacherRoute('GET /studio', viewer => getStudioSummary(db, viewer)),
      defineTeacherRoute('GET /studio/events', (viewer, { request }) =>
        listStudioEvents(db, viewer, parseInput(studioEventsQuerySchema, request.query)),
      ),
      defineTeacherRoute('GET /studio/followers', ({ userId }, { request }) =>
        listFollowers(db, userId, parseInput(pageQuerySchema, request.query)),
      ),
      defineTeacherRoute('GET /studio/venues', async ({ userId }) => ({
        items: await listVenues(db, userId),
        nextCursor: null,
      })),
      defineRoute(
        'GET /studio/address-match',
        async ({ request, userId }): Promise<AddressMatch> => {
          const { primaryPoint } = await requireTeacher(db, userId);
          const { q } = parseInput(addressMatchQuerySchema, request.query);
          return { place: await geocodeAddress(db, q, primaryPoint) };
        },
      ),
      defineTeacherRoute('GET /studio/venue-defaults', (_viewer, { request }) =>
        getVenueDefaults(db, parseInput(pointQuerySchema, request.query)),
      ),
      defineTeacherRoute('GET /studio/time-zones', ({ now }) => ({
        items: listTimeZoneOptions(now),
        nextCursor: null,
      })),
      defineTeacherRoute('GET /events/:id/stats', (viewer, { request }) => {
        const { scope } = parseInput(seriesScopeSchema, request.query);
        return getEventStats(db, viewer, getIdParam(request), scope);
      }),
      defineTeacherRoute('GET /events/:id/registrations', (viewer, { request }) => {
        const query = parseInput(registrationsQuerySchema, request.query);
        return listRegistrations(db, viewer, getIdParam(request), query);
      }),
      defineTeacherRoute(
        'GET /events/:id/registrations.csv',
        async (viewer, { request, response }) => {
          const csv = await renderRegistrationsCsv(db, viewer, getIdParam(request));
          response.attachment('registrations.csv').send(csv);
        },
      ),
      defineTeacherRoute('PUT /bookings/:id/check-in', (viewer, { request }) => {
        const { checkedIn } = parseInput(checkInSchema, request.body);
        return setCheckedIn(db, viewer, getIdParam(request), checkedIn);
      }),
    ],
  };
}
