import type { ReportInput } from '@unfurl/contract';
import sql from 'sql-template-tag';
import type { Infrastructure } from '../../context.ts';
import type { Queryable } from '../../db/database.ts';
import { lockUserPair } from '../../db/locks.ts';
import { consumeRateLimit, type RateLimit } from '../../db/rateLimits.ts';
import { createFieldError, createNotFoundError } from '../../http/httpError.ts';
import { enqueueJobs } from '../../jobs/job.ts';
import { createViewer, type Viewer } from '../../views/viewer.ts';
import { getEvent } from '../events/getEvent.ts';
import { getMessage } from '../messages/readMessages.ts';
import { getTeacher } from '../teachers/getTeacher.ts';
import { reportCreatedJob } from './reportMail.ts';

const REPORT_LIMIT: RateLimit = { name: 'reports', maxHits: 20, windowMinutes: 60 };

interface ReportTarget {
  authorId: string | null;
  text: string;
}

/** Reads the target as the reporter sees it, so hidden content is a 404 here too. */
async function getReportTarget(
  db: Queryable,
  viewer: Viewer,
  { targetType, targetId }: ReportInput,
): Promise<ReportTarget> {
  switch (targetType) {
    case 'teacher': {
      const teacher = (await getTeacher(db, viewer.userId, targetId)).parse();
      return { authorId: teacher.id, text: `${teacher.displayName}\n${teacher.bio}` };
    }
    case 'event': {
      const event = (await getEvent(db, viewer, targetId)).parse();
      return { authorId: event.teacherId, text: `${event.title}\n${event.description}` };
    }
    case 'message':
      return (await getMessage(db, viewer.userId, targetId)).parse();
  }
}

/** A reporter has one open report per target: a repeat updates its reason and details. */
export async function createReport(
  context: Infrastructure,
  reporterId: string,
  input: ReportInput,
): Promise<void> {
  const { targetType, targetId, reason, details } = input;
  const viewer = createViewer(context, reporterId);
  const { authorId, text } = await getReportTarget(context.db, viewer, input);
  if (authorId === null) throw createNotFoundError('teacher');
  if (authorId === reporterId) throw createFieldError('targetId', 'You cannot report yourself');
  await consumeRateLimit(context, REPORT_LIMIT, reporterId);

  await context.db.runTransaction(async transaction => {
    const bothExist = await lockUserPair(transaction, [reporterId, authorId]);
    if (!bothExist) throw createNotFoundError('teacher');

    await transaction.query(sql`
      UPDATE reports SET reason = ${reason}, details = ${details}
      WHERE target_id = ${targetId} AND reporter_id = ${reporterId} AND closed_at IS NULL`);
    const insertedRows = await transaction.query<{ reportId: string }>(sql`
      INSERT INTO reports (
        reporter_id, reported_user_id, target_type, target_id, target_text, reason, details, created_at
      ) VALUES (
        ${reporterId}, ${authorId}, ${targetType}, ${targetId}, ${text}, ${reason}, ${details}, ${viewer.now}
      ) ON CONFLICT DO NOTHING RETURNING id AS "reportId"`);
    await enqueueJobs(transaction, reportCreatedJob, insertedRows);
  });
}
