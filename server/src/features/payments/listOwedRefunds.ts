import type { OwedRefund, PagedList, PageQuery } from '@unfurl/contract';
import sql from 'sql-template-tag';
import type { Queryable } from '../../db/database.ts';
import { buildPage, createTimeKeyset, type PageRow } from '../../db/paging.ts';
import type { JsonText } from '../../http/jsonText.ts';
import { selectPersonJson } from '../../views/personJson.ts';

/** Lists the open refunds of a teacher's events, the longest owed first. */
export async function listOwedRefunds(
  db: Queryable,
  teacherId: string,
  { cursor, limit }: PageQuery,
): Promise<JsonText<PagedList<OwedRefund>>> {
  const keyset = createTimeKeyset(['booking.ended_at', 'booking.id'], 'ASC', cursor);
  const rows = await db.query<PageRow>(sql`
    SELECT ${keyset.cursor} AS cursor,
      (render_refund_json(booking)::jsonb || jsonb_build_object(
        'eventId', event.id, 'eventTitle', event.title,
        'student', (SELECT ${selectPersonJson('student')} FROM users student
                    WHERE student.id = booking.student_id)
      ))::text AS json
    FROM refunds
    JOIN bookings booking ON booking.id = refunds.booking_id
    JOIN events event ON event.id = booking.event_id
    WHERE refunds.is_open AND event.teacher_id = ${teacherId} ${keyset.filter}
    ORDER BY ${keyset.order} LIMIT ${limit + 1}`);
  return buildPage(rows, limit);
}
