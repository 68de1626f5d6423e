import { expect, test } from 'vitest';
import {
  describeCancellationImpact,
  describeMoveImpact,
  formatAvailability,
} from '../../../src/utils/studioLabels';

test.each([describeCancellationImpact, describeMoveImpact])(
  '%o mentions a refund only when somebody has paid',
  describeImpact => {
    expect(describeImpact({ attendeeCount: 2, paidBookingCount: 0 })).not.toContain('refund');
    expect(describeImpact({ attendeeCount: 2, paidBookingCount: 1 })).toContain('refund');
  },
);

test('availability counts live holds apart from free seats', () => {
  const event = { status: 'published', capacity: 12, bookedCount: 8, placesLeft: 3 };
  expect(formatAvailability(event)).toBe('1 paying now · 3 places left');
});
