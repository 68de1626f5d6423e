import { reservationSchema } from '@unfurl/contract';
import type { ServerContext } from '../../context.ts';
import type { Feature } from '../../feature.ts';
import { parseInput } from '../../http/parseInput.ts';
import { defineRoute, getIdempotencyKey, getIdParam } from '../../http/route.ts';
import { cancelReservation } from './cancelReservation.ts';
import { pollBooking } from './pollBooking.ts';
import { createSeatReserver } from './seatReserver.ts';

export function createBookingsFeature(context: ServerContext): Feature {
  const reserveSeat = createSeatReserver(context);
  return {
    routes: [
      defineRoute(
        'POST /events/:id/bookings',
        ({ request, userId }) =>
          reserveSeat(getIdParam(request), {
            ...parseInput(reservationSchema, request.body),
            studentId: userId,
            idempotencyKey: getIdempotencyKey(request),
          }),
        { status: 201 },
      ),
      defineRoute('GET /bookings/:id', ({ request, userId }) =>
        pollBooking(context, userId, getIdParam(request)),
      ),
      defineRoute('DELETE /bookings/:id', ({ request, userId }) =>
        cancelReservation(context, userId, getIdParam(request)),
      ),
    ],
  };
}
