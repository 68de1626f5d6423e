import type { EventInput } from '@unfurl/contract';
import sql from 'sql-template-tag';
import type { Infrastructure } from '../../context.ts';
import { consumeRateLimit, type RateLimit } from '../../db/rateLimits.ts';
import { createViewer } from '../../views/viewer.ts';
import { requireTeacher } from '../teachers/requireTeacher.ts';
import { resolveEventDetails } from './eventDetails.ts';
import { insertDraft } from './eventRows.ts';
import { replaceRepeats } from './weeklySeries.ts';

const CREATION_LIMIT: RateLimit = { name: 'events created', maxHits: 1000, windowMinutes: 60 };

/** Saves a draft, or a series of drafts, and returns the id of the first. */
export async function createEvent(
  context: Infrastructure,
  teacherId: string,
  input: EventInput,
  idempotencyKey: string | null = null,
): Promise<string> {
  await consumeRateLimit(context, CREATION_LIMIT, teacherId);
  const viewer = createViewer(context, teacherId);

  return context.db.runTransaction(async transaction => {
    const teacher = await requireTeacher(transaction, teacherId);
    const details = await resolveEventDetails(transaction, teacher, input);
    const id = await insertDraft(transaction, viewer, details, { idempotencyKey });
    if (id === null) {
      const original = await transaction.queryOne<{ id: string }>(sql`
        SELECT id FROM events WHERE teacher_id = ${teacherId} AND idempotency_key = ${idempotencyKey}`);
      return original.id;
    }
    if (input.repeatWeeklyUntil) {
      await replaceRepeats(transaction, viewer, { id, details }, input.repeatWeeklyUntil);
    }
    return id;
  });
}
