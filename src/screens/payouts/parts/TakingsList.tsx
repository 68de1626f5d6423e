import { formatMoney, type MonthlyTakings } from '@unfurl/contract';
import type { ReactElement } from 'react';
import {
  Card,
  DetailRow,
  EmptyView,
  ProgressBar,
  Row,
  Section,
  Text,
} from '../../../components/common';
import { QueryView } from '../../../components/data';
import { useTakings } from '../../../hooks/data/usePayouts';
import { formatCalendarDate } from '../../../utils/calendarDates';
import { formatCount } from '../../../utils/numbers';
import { NextPageButton } from './NextPageButton';
import { PayoutCardSkeleton } from './PayoutStatusCard';

interface TakingsListProps {
  /** When false, the section appears only once there are takings. */
  showsEmptyState: boolean;
}

interface TakingsCardProps {
  takings: MonthlyTakings;
  allTakings: MonthlyTakings[];
}

function computeNetMinor({ paidMinor, returnedMinor }: MonthlyTakings): number {
  return paidMinor - returnedMinor;
}

function TakingsCard({ takings, allTakings }: TakingsCardProps): ReactElement {
  const { month, currency, paymentCount, paidMinor, returnedMinor } = takings;
  const comparableTakings = allTakings.filter(other => other.currency === currency);
  return (
    <Card gap="sm">
      <Row accessible wrap justify="space-between">
        <Text variant="bodyStrong">{formatCalendarDate(`${month}-01`, 'MMMM yyyy')}</Text>
        <Text variant="price" color="brand">
          {formatMoney(computeNetMinor(takings), currency)}
        </Text>
      </Row>
      {comparableTakings.length > 1 && (
        <ProgressBar
          label="Compared with your best month"
          value={computeNetMinor(takings)}
          max={Math.max(1, ...comparableTakings.map(computeNetMinor))}
        />
      )}
      <DetailRow
        label={formatCount(paymentCount, 'payment')}
        value={formatMoney(paidMinor, currency)}
      />
      {returnedMinor > 0 && (
        <DetailRow label="Refunds and disputes" value={formatMoney(-returnedMinor, currency)} />
      )}
    </Card>
  );
}

export function TakingsList({ showsEmptyState }: TakingsListProps): ReactElement | null {
  const takingsQuery = useTakings();
  if (!showsEmptyState && !takingsQuery.data?.length) return null;

  return (
    <Section title="Takings" subtitle="By the month of each event, before card fees.">
      <QueryView query={takingsQuery} skeleton={<PayoutCardSkeleton count={2} />}>
        {items =>
          items.length > 0 ? (
            items.map(item => (
              <TakingsCard key={item.month + item.currency} takings={item} allTakings={items} />
            ))
          ) : (
            <EmptyView
              icon="chart-bar"
              title="No takings yet"
              message="Publish a paid event, and each payment shows here."
            />
          )
        }
      </QueryView>
      <NextPageButton label="Show earlier months" query={takingsQuery} />
    </Section>
  );
}
