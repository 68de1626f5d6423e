import { deviceRegistrationSchema, notificationPreferencesPatchSchema } from '@unfurl/contract';
import type { ServerContext } from '../../context.ts';
import type { Feature } from '../../feature.ts';
import { parseInput } from '../../http/parseInput.ts';
import { defineRoute } from '../../http/route.ts';
import { definePeriodicJob, EVERY_HOUR } from '../../jobs/job.ts';
import { deleteExpiredNotices } from './deleteExpiredNotices.ts';
import { createCancellationHandlers } from './notices/cancellation.ts';
import { createConfirmationHandlers } from './notices/confirmation.ts';
import { createEventChangeHandlers } from './notices/eventChange.ts';
import { createMessageHandlers } from './notices/message.ts';
import { createNewEventHandlers } from './notices/newEvent.ts';
import { createRefundHandlers } from './notices/refund.ts';
import { getPreferences, patchPreferences } from './preferences.ts';
import { saveDevice } from './saveDevice.ts';

export function createNotificationsFeature(context: ServerContext): Feature {
  const { db } = context;
  return {
    routes: [
      defineRoute('PUT /devices', ({ request, sessionId }) =>
        saveDevice(db, sessionId, parseInput(deviceRegistrationSchema, request.body)),
      ),
      defineRoute('GET /me/notifications', ({ userId }) => getPreferences(db, userId)),
      defineRoute('PATCH /me/notifications', ({ request, userId }) =>
        patchPreferences(db, userId, parseInput(notificationPreferencesPatchSchema, request.body)),
      ),
    ],
    jobs: [
      ...createMessageHandlers(context),
      ...createNewEventHandlers(context),
      ...createConfirmationHandlers(context),
      ...createEventChangeHandlers(context),
      ...createCancellationHandlers(context),
      ...createRefundHandlers(context),
      definePeriodicJob('delete_expired_notices', EVERY_HOUR, () => deleteExpiredNotices(context)),
    ],
  };
}
