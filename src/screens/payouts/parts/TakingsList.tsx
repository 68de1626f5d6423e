import { formatMoney, type MonthlyTakings } from '@unfurl/contract';
import type { ReactElement } from 'react';
import { Card, DetailRow, EmptyView, Row, Section, Text } from '../../../components/common';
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

function TakingsCard({ takings }: { takings: MonthlyTakings }): ReactElement {
  const { month, currency, paymentCount, paidMinor, returnedMinor } = takings;
  return (
    <Card gap="sm">
      <Row accessible wrap justify="space-between">
        <Text variant="bodyStrong">{formatCalendarDate(`${month}-01`, 'MMMM yyyy')}</Text>
        <Text variant="price" color="brand">
          {formatMoney(paidMinor - returnedMinor, currency)}
        </Text>
      </Row>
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
            items.map(item => <TakingsCard key={item.month + item.currency} takings={item} />)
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
