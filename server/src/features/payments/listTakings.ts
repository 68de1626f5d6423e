import type { MonthlyTakings, PagedList, PageQuery } from '@unfurl/contract';
import sql, { empty } from 'sql-template-tag';
import type { Queryable } from '../../db/database.ts';
import { buildPage, createCursorError, type PageRow } from '../../db/paging.ts';
import type { JsonText } from '../../http/jsonText.ts';
import { requireTeacher } from '../teachers/requireTeacher.ts';

const CURSOR_PATTERN = /^\d{4}-\d\d[A-Z]{3}$/;

/** Lists a teacher's takings, latest month first. Currencies are never added together. */
export async function listTakings(
  db: Queryable,
  teacherId: string,
  { cursor, limit }: PageQuery,
): Promise<JsonText<PagedList<MonthlyTakings>>> {
  await requireTeacher(db, teacherId);
  if (cursor && !CURSOR_PATTERN.test(cursor)) throw createCursorError();
  const rows = await db.query<PageRow>(sql`
    SELECT row_to_json(takings)::text AS json, month || currency AS cursor FROM (
      SELECT left(event.start_local, 7) AS month, booking.currency, count(*) AS "paymentCount",
        sum(payment.paid_minor) AS "paidMinor",
        sum(CASE WHEN payment.is_disputed OR refund.status <> 'waived'
          THEN payment.paid_minor ELSE payment.refunded_minor END) AS "returnedMinor"
      FROM events event
      JOIN bookings booking ON booking.event_id = event.id AND booking.amount_minor > 0
      JOIN payments payment ON payment.booking_id = booking.id AND payment.status = 'paid'
      LEFT JOIN refunds refund ON refund.booking_id = booking.id
      WHERE event.teacher_id = ${teacherId}
      GROUP BY 1, 2
    ) takings
    ${cursor ? sql`WHERE month || currency < ${cursor}` : empty}
    ORDER BY cursor DESC LIMIT ${limit + 1}`);
  return buildPage(rows, limit);
}
