import type { PayoutAccount } from '@unfurl/contract';
import type { ReactElement } from 'react';
import { Card } from '../../../components/common';
import { NoteRow } from '../../../components/events/NoteRow';
import { getPayoutWording } from '../../../components/payments/payoutWording';
import { OnboardingButton } from './OnboardingButton';
import { PayoutIntro } from './PayoutIntro';

/** How far an account has come that the provider is reviewing or has rejected. */
export function PayoutReview({ account }: { account: PayoutAccount }): ReactElement {
  return (
    <>
      <PayoutIntro account={account} />
      <Card gap="lg">
        <NoteRow icon="check" title="Details sent" message="The payment service has them." />
        {account.status === 'rejected' ? (
          <NoteRow
            icon="close"
            tone="danger"
            title="Not approved"
            message="Only the payment service can change this."
          />
        ) : (
          <NoteRow
            icon="magnify"
            tone="caution"
            title="Being checked"
            message="The result shows here and in Studio."
          />
        )}
        <NoteRow
          icon="lock-outline"
          tone="neutral"
          title="Paid events"
          message="They open once your account is approved."
        />
        <OnboardingButton label={getPayoutWording(account).actionLabel} variant="secondary" />
      </Card>
    </>
  );
}
