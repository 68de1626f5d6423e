import type { ReportReason, ReportTargetType } from '@unfurl/contract';
import sql from 'sql-template-tag';
import type { Infrastructure } from '../../context.ts';

export interface OpenReport {
  id: string;
  createdAt: Date;
  reason: ReportReason;
  details: string;
  targetType: ReportTargetType;
  targetId: string;
  targetText: string;
  reportedEmail: string;
  reporterEmail: string | null;
}

/** Lists the oldest report first. */
export function listOpenReports({ db }: Infrastructure): Promise<OpenReport[]> {
  return db.query<OpenReport>(sql`
    SELECT report.id, report.created_at AS "createdAt", reason, details,
      target_type AS "targetType", target_id AS "targetId", target_text AS "targetText",
      reported.email AS "reportedEmail",
      reporter.email AS "reporterEmail"
    FROM reports report
    JOIN users reported ON reported.id = report.reported_user_id
    LEFT JOIN users reporter ON reporter.id = report.reporter_id
    WHERE closed_at IS NULL ORDER BY report.created_at, report.id`);
}

/** Returns false when no report has this id. */
export async function closeReport(
  { db, clock }: Infrastructure,
  reportId: string,
): Promise<boolean> {
  const updatedRows = await db.query(sql`
    UPDATE reports SET closed_at = coalesce(closed_at, ${clock.now()})
    WHERE id = ${reportId} RETURNING id`);
  return updatedRows.length > 0;
}
