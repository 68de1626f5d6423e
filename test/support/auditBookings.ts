import sql, { type Sql } from 'sql-template-tag';
import type { Queryable } from '../../server/src/db/database.ts';

/** Each checkout in the stand-in's ledger, beside the server's own records of it. */
const LEDGER = sql`(
  SELECT checkout.id, checkout.status AS checkout_status, checkout.amount_minor,
    checkout.is_disputed, booking.status AS booking_status,
    booking.amount_minor AS price_minor, payment.checkout_id IS NOT NULL AS was_issued,
    refund.status AS refund_status,
    (SELECT coalesce(sum(amount_minor), 0) FROM payment_stand_in.refunds
     WHERE checkout_id = checkout.id AND status = 'succeeded') AS refunded_minor,
    (SELECT count(idempotency_key) FROM payment_stand_in.refunds
     WHERE checkout_id = checkout.id AND status <> 'failed') AS server_refund_count
  FROM payment_stand_in.checkouts checkout
  LEFT JOIN payments payment ON payment.id::text = checkout.id
  LEFT JOIN bookings booking ON booking.id = payment.booking_id
  LEFT JOIN refunds refund ON refund.booking_id = booking.id
) ledger`;

// Each query selects the ids that violate the rule.
const INVARIANTS: Record<string, Sql> = {
  'event is oversold': sql`
    SELECT event.id FROM events event JOIN bookings booking ON booking.event_id = event.id
    WHERE booking.end_reason IS NULL GROUP BY event.id HAVING count(*) > event.capacity`,
  'seat counters differ from the booking rows': sql`
    SELECT event_id AS id FROM event_seats LEFT JOIN bookings USING (event_id)
    GROUP BY event_id, confirmed_count, pending_count
    HAVING confirmed_count <> count(*) FILTER (WHERE status = 'confirmed')
      OR pending_count <> count(*) FILTER (WHERE status = 'pending_payment')`,
  'stored JSON differs from the booking row': sql`
    SELECT id FROM bookings booking
    WHERE confirmed_json::text <> render_booking_json(booking, now())::text`,
  'cancelled event has an active booking': sql`
    SELECT booking.id FROM bookings booking JOIN events event ON event.id = booking.event_id
    WHERE event.status = 'cancelled' AND booking.end_reason IS NULL`,
  'booking is confirmed without its money': sql`
    SELECT booking.id FROM bookings booking
    LEFT JOIN payments payment ON payment.booking_id = booking.id
    LEFT JOIN payment_stand_in.checkouts checkout ON checkout.id = payment.checkout_id
    WHERE booking.status = 'confirmed' AND booking.amount_minor > 0
      AND checkout.status IS DISTINCT FROM 'paid'`,
  'checkout amount differs from the booking': sql`
    SELECT id FROM ${LEDGER} WHERE amount_minor IS DISTINCT FROM price_minor`,
  'payment has both a seat and a refund': sql`
    SELECT id FROM ${LEDGER}
    WHERE booking_status = 'confirmed' AND (refund_status IS NOT NULL OR server_refund_count > 0)`,
  'payment was refunded more than once': sql`SELECT id FROM ${LEDGER} WHERE server_refund_count > 1`,
};

const SETTLEMENT_RULES: Record<string, Sql> = {
  'payment has neither a seat nor a finished refund': sql`
    SELECT id FROM ${LEDGER} WHERE checkout_status = 'paid' AND NOT CASE
      WHEN booking_status = 'confirmed' THEN refunded_minor < amount_minor
      WHEN refund_status = 'succeeded'
        THEN refunded_minor = amount_minor AND booking_status IN ('refunded', 'failed')
      WHEN refund_status = 'disputed' THEN is_disputed
      WHEN refund_status IN ('repaid', 'waived') THEN true
      ELSE false
    END`,
  'payment page is open without a hold': sql`
    SELECT id FROM ${LEDGER}
    WHERE checkout_status = 'open' AND was_issued AND booking_status <> 'pending_payment'`,
};

async function findViolations(db: Queryable, rules: Record<string, Sql>) {
  const violations: string[] = [];
  for (const [description, query] of Object.entries(rules)) {
    const rows = await db.query<{ id: string }>(query);
    violations.push(...rows.map(row => `${description}: ${row.id}`));
  }
  return violations;
}

/** Returns the violations of the rules that hold at every moment, also in the middle of a fault. */
export function auditInvariants(db: Queryable) {
  return findViolations(db, INVARIANTS);
}

/** Also requires that every payment has ended as one kept booking or one finished refund. */
export function auditBookings(db: Queryable) {
  return findViolations(db, { ...INVARIANTS, ...SETTLEMENT_RULES });
}
