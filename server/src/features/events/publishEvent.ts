import sql from 'sql-template-tag';
import type { ServerContext } from '../../context.ts';
import { eventPublishedJob } from '../../jobs/domainJobs.ts';
import { enqueueJobs } from '../../jobs/job.ts';
import { assertCanCharge, assertEventIsOpen, assertFutureStart } from './eventRules.ts';
import { modifyOwnEvents } from './modifyOwnEvents.ts';

/** Publishes a draft and the later drafts of its series. Publishing again changes nothing. */
export function publishEvent(
  context: ServerContext,
  teacherId: string,
  eventId: string,
): Promise<void> {
  const selection = { teacherId, eventId, scope: 'following' } as const;
  return modifyOwnEvents(context, selection, async ({ transaction, teacher, events, now }) => {
    const [target] = events;
    assertEventIsOpen(target);
    if (target.status === 'published') return;

    for (const { details } of events) {
      assertFutureStart(details.times, now);
      assertCanCharge(context, teacher, details);
    }
    await transaction.query(sql`
      UPDATE events SET status = 'published', published_at = ${now}, updated_at = ${now}
      WHERE id = ANY (${events.map(event => event.id)})`);
    await enqueueJobs(transaction, eventPublishedJob, [{ eventId }]);
  });
}
