import { REPORT_REASON_LABELS, type ReportInput } from '@unfurl/contract';
import sql from 'sql-template-tag';
import type { ServerContext } from '../../context.ts';
import type { JobType } from '../../jobs/job.ts';
import { composeMail } from '../../mail/composeMail.ts';

export const reportCreatedJob: JobType<{ reportId: string }> = { name: 'report_created' };

/** Notifies SUPPORT_EMAIL. The mail holds no personal data, since deletion could not erase it. */
export async function sendReportMail(context: ServerContext, reportId: string): Promise<void> {
  const { supportEmail } = context.settings;
  const [report] = await context.db.query<Pick<ReportInput, 'targetType' | 'reason'>>(sql`
    SELECT target_type AS "targetType", reason FROM reports WHERE id = ${reportId}`);
  if (!supportEmail || !report) return;

  await context.mailer.send(
    composeMail({
      to: supportEmail,
      subject: `Reported ${report.targetType}: ${REPORT_REASON_LABELS[report.reason]}`,
      heading: 'A report needs a decision',
      blocks: [`To read report ${reportId}, run:\nnpm run moderate -w server -- reports`],
    }),
  );
}
