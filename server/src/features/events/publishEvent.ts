import sql from 'sql-template-tag';
import type { Infrastructure } from '../../context.ts';
import { createNotFoundError } from '../../http/httpError.ts';
import { eventPublishedJob } from '../../jobs/domainJobs.ts';
import { enqueueJobs } from '../../jobs/job.ts';

export function publishEvent(
  { db, clock }: Infrastructure,
  teacherId: string,
  eventId: string,
): Promise<void> {
  return db.runTransaction(async transaction => {
    const now = clock.now();
    const updatedRows = await transaction.query(sql`
      UPDATE events SET status = 'published', published_at = ${now}, updated_at = ${now}
      WHERE id = ${eventId} AND teacher_id = ${teacherId} AND status = 'draft' AND start_at > ${now}
      RETURNING id`);
    if (updatedRows.length === 0) throw createNotFoundError('draft');
    await enqueueJobs(transaction, eventPublishedJob, [{ eventId }]);
  });
}
