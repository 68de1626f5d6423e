import { CANCELLATION_NOTICE_HOURS, getCancellationDeadline } from '@unfurl/contract';
import type { ReactElement } from 'react';
import { Section, Text } from '../../../components/common';
import { formatCancellationWindow } from './cancellationTerms';
import type { EventPartProps } from './eventPartProps';

/** The terms that a booking made at `now` would have. */
export function CancellationPolicy({ event, now }: Omit<EventPartProps, 'state'>): ReactElement {
  const deadline = getCancellationDeadline(event.startAt);
  return (
    <Section title="If your plans change" gap="sm">
      <Text color="inkMuted">
        {now < deadline
          ? formatCancellationWindow(deadline, event.priceMinor, now)
          : `It starts within ${CANCELLATION_NOTICE_HOURS} hours, so a booking made now is final.`}
      </Text>
    </Section>
  );
}
