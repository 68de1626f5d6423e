import type { OwedRefund } from '@unfurl/contract';
import type { ReactElement } from 'react';
import { Banner, Card, Section } from '../../../components/common';
import { RefundActions } from '../../../components/payments/RefundActions';
import { RefundNotice } from '../../../components/payments/RefundNotice';
import { PersonRow } from '../../../components/teachers/PersonRow';
import { useOwedRefunds } from '../../../hooks/data/useRefunds';
import { formatPersonName } from '../../../utils/names';
import { NextPageButton } from './NextPageButton';

function OwedRefundCard({ refund }: { refund: OwedRefund }): ReactElement {
  const studentName = formatPersonName(refund.student);
  return (
    <Card>
      <PersonRow
        name={studentName}
        photoUrl={refund.student?.photoUrl}
        subtitle={refund.eventTitle}
      />
      <RefundNotice refund={refund} viewer="teacher" />
      <RefundActions refund={refund} studentName={studentName} />
    </Card>
  );
}

/** Renders nothing while the teacher owes no refund. */
export function OwedRefundList(): ReactElement | null {
  const refundsQuery = useOwedRefunds();
  if (refundsQuery.isLoadingError) {
    return (
      <Banner
        tone="caution"
        message="We couldn’t check for open refunds."
        action={{ label: 'Check again', onPress: () => void refundsQuery.refetch() }}
      />
    );
  }
  if (!refundsQuery.data?.length) return null;

  return (
    <Section title="Open refunds">
      {refundsQuery.data.map(refund => (
        <OwedRefundCard key={refund.id} refund={refund} />
      ))}
      <NextPageButton label="Show more refunds" query={refundsQuery} />
    </Section>
  );
}
