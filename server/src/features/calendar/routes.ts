import type { ServerContext } from '../../context.ts';
import type { Feature } from '../../feature.ts';
import { definePublicRoute, defineRoute, getIdParam } from '../../http/route.ts';
import {
  getSubscription,
  renderSubscription,
  replaceSubscription,
  revokeSubscription,
} from './subscriptions.ts';

export function createCalendarFeature(context: ServerContext): Feature {
  return {
    routes: [
      defineRoute('GET /me/calendar', ({ userId }) => getSubscription(context, userId)),
      defineRoute('PUT /me/calendar', ({ userId }) => replaceSubscription(context, userId)),
      defineRoute('DELETE /me/calendar', ({ userId }) => revokeSubscription(context, userId)),
      definePublicRoute('GET /calendars/:id/:signature.ics', async ({ request, response }) => {
        const signature = String(request.params.signature);
        const calendar = await renderSubscription(context, getIdParam(request), signature);
        response.type('text/calendar').send(calendar);
      }),
    ],
  };
}
