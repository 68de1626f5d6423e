import sql from 'sql-template-tag';
import type { Infrastructure } from '../../context.ts';

const BATCH_SIZE = 500;

export async function completeEndedEvents({ db, clock }: Infrastructure): Promise<void> {
  let completedCount: number;
  do {
    const completedRows = await db.query(sql`
      UPDATE events SET status = 'completed' WHERE id = ANY (ARRAY(
        SELECT id FROM events WHERE status = 'published' AND end_at <= ${clock.now()}
        ORDER BY end_at LIMIT ${BATCH_SIZE} FOR NO KEY UPDATE SKIP LOCKED
      )) RETURNING id`);
    completedCount = completedRows.length;
  } while (completedCount === BATCH_SIZE);
}
