import type { Booking } from '@unfurl/contract';
import sql from 'sql-template-tag';
import type { Queryable } from '../../db/database.ts';
import { createNotFoundError } from '../../http/httpError.ts';
import type { Viewer } from '../../views/viewer.ts';

/** A booking is visible only to its student. */
export async function getBooking(
  db: Queryable,
  viewer: Viewer,
  bookingId: string,
): Promise<Booking> {
  const [row] = await db.query<{ booking: Booking }>(sql`
    SELECT get_booking_json(booking, ${viewer.now}) AS booking FROM bookings booking
    WHERE booking.id = ${bookingId} AND booking.student_id = ${viewer.userId}`);
  if (!row) throw createNotFoundError('booking');
  return row.booking;
}
