import type { ReactElement } from 'react';
import { EmptyView, Section } from '../../../components/common';
import { QueryView } from '../../../components/data';
import { useTakings } from '../../../hooks/data/usePayouts';
import { groupTakingsByCurrency } from '../../../utils/takings';
import { NextPageButton } from './NextPageButton';
import { PayoutCardSkeleton } from './PayoutStatusCard';
import { TakingsCard } from './TakingsCard';

interface TakingsListProps {
  /** When false, the section appears only once there are takings. */
  showsEmptyState: boolean;
}

export function TakingsList({ showsEmptyState }: TakingsListProps): ReactElement | null {
  const takingsQuery = useTakings();
  if (!showsEmptyState && !takingsQuery.data?.length) return null;

  return (
    <Section title="Takings" subtitle="By event month, before card fees.">
      <QueryView query={takingsQuery} skeleton={<PayoutCardSkeleton count={2} />}>
        {items =>
          items.length > 0 ? (
            groupTakingsByCurrency(items).map(series => (
              <TakingsCard key={series.currency} {...series} />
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
