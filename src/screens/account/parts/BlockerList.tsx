import type { Blocker, BlockerKind } from '@unfurl/contract';
import type { ReactElement } from 'react';
import { ListGroup, ListRow, Section, Stack } from '../../../components/common';
import { useNow } from '../../../hooks/useNow';
import type { IconName } from '../../../theme';
import { formatCount } from '../../../utils/numbers';
import { formatDayAndTime } from '../../../utils/times';
import { WaiveRefundRow } from './WaiveRefundRow';

const GROUPS: { kind: BlockerKind; title: string; icon: IconName }[] = [
  { kind: 'published_event', title: 'Events you teach', icon: 'storefront-outline' },
  { kind: 'outgoing_refund', title: 'Refunds you owe', icon: 'cash-refund' },
  { kind: 'paid_booking', title: 'Paid bookings', icon: 'ticket-confirmation-outline' },
  { kind: 'live_hold', title: 'Held places', icon: 'timer-sand' },
  { kind: 'incoming_refund', title: 'Refunds owed to you', icon: 'cash-refund' },
];

interface BlockerListProps {
  blockers: Blocker[];
  onPress: (blocker: Blocker) => void;
}

function formatBlockerDates({ eventStartLocal, dateCount }: Blocker, now: Date): string {
  const firstDate = formatDayAndTime(eventStartLocal, now);
  return dateCount > 1 ? `${firstDate} and ${formatCount(dateCount - 1, 'more date')}` : firstDate;
}

/** Blockers of one kind share their message, so each kind is one section. */
export function BlockerList({ blockers, onPress }: BlockerListProps): ReactElement {
  const now = useNow();
  return (
    <Stack gap="xl">
      {GROUPS.map(({ kind, title, icon }) => {
        const group = blockers.filter(blocker => blocker.kind === kind);
        if (group.length === 0) return null;
        return (
          <Section key={kind} title={title} subtitle={group[0]?.message}>
            <ListGroup>
              {group.map(blocker => (
                <Stack key={blocker.refundId ?? blocker.eventId} gap="none">
                  <ListRow
                    icon={icon}
                    label={blocker.eventTitle}
                    description={formatBlockerDates(blocker, now)}
                    onPress={() => onPress(blocker)}
                  />
                  {blocker.refundId ? <WaiveRefundRow refundId={blocker.refundId} /> : null}
                </Stack>
              ))}
            </ListGroup>
          </Section>
        );
      })}
    </Stack>
  );
}
