import sql from 'sql-template-tag';
import type { Infrastructure } from '../../context.ts';
import { createViewer } from '../../views/viewer.ts';
import { listCalendarEntries } from './calendarEntries.ts';
import { renderCalendar } from './renderCalendar.ts';

/** Returns the .ics file of one booking, with the same UID as in the student's subscription. */
export async function renderBookingCalendar(
  context: Infrastructure,
  bookingId: string,
): Promise<string> {
  const { studentId, eventId } = await context.db.queryOne<{
    studentId: string;
    eventId: string;
  }>(sql`
    SELECT student_id AS "studentId", event_id AS "eventId" FROM bookings WHERE id = ${bookingId}`);
  const viewer = createViewer(context, studentId);
  return renderCalendar(await listCalendarEntries(context.db, viewer, sql`target.id = ${eventId}`));
}
