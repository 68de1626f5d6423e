import { blockSchema, pageQuerySchema, reportSchema } from '@unfurl/contract';
import type { ServerContext } from '../../context.ts';
import type { Feature } from '../../feature.ts';
import { parseInput } from '../../http/parseInput.ts';
import { defineRoute, getIdParam } from '../../http/route.ts';
import { definePeriodicJob, EVERY_DAY, handleJob } from '../../jobs/job.ts';
import { blockUser, listBlockedUsers, unblockUser } from './blocks.ts';
import { createReport } from './createReport.ts';
import { reportCreatedJob, sendReportMail } from './reportMail.ts';
import { sendStuckRefundReminder } from './stuckRefunds.ts';

export function createSafetyFeature(context: ServerContext): Feature {
  return {
    routes: [
      defineRoute('POST /reports', ({ request, userId }) =>
        createReport(context, userId, parseInput(reportSchema, request.body)),
      ),
      defineRoute('GET /blocks', ({ request, userId }) =>
        listBlockedUsers(context.db, userId, parseInput(pageQuerySchema, request.query)),
      ),
      defineRoute('POST /blocks', ({ request, userId }) =>
        blockUser(context, userId, parseInput(blockSchema, request.body).userId),
      ),
      defineRoute('DELETE /blocks/:userId', ({ request, userId }) =>
        unblockUser(context.db, userId, getIdParam(request, 'userId')),
      ),
    ],
    jobs: [
      {
        ...handleJob(reportCreatedJob, ({ reportId }) => sendReportMail(context, reportId)),
        isSlow: true,
      },
      {
        ...definePeriodicJob('send_stuck_refund_reminder', EVERY_DAY, () =>
          sendStuckRefundReminder(context),
        ),
        isSlow: true,
      },
    ],
  };
}
