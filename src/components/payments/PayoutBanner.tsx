import { needsTeacherAction } from '@unfurl/contract';
import type { ReactElement } from 'react';
import { usePayoutAccount } from '../../hooks/data/usePayouts';
import { useOwedRefunds } from '../../hooks/data/useRefunds';
import { useServerConfig } from '../../hooks/data/useServerConfig';
import { useCurrentUser } from '../../hooks/useSession';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { Banner, ListGroup, ListRow } from '../common';
import { getPayoutWording, PAYMENTS_DISABLED_WORDING } from './payoutWording';

/** The teacher's payout status and its next step. It leads to the Payouts screen. */
export function PayoutBanner(): ReactElement {
  const navigation = useStackNavigation();
  const { teacher } = useCurrentUser();
  const { data: config } = useServerConfig();
  const { data: account } = usePayoutAccount();
  const { data: owedRefunds } = useOwedRefunds();
  const openPayouts = (): void => navigation.navigate('Payouts');

  if (config?.paymentsEnabled === false) return <Banner {...PAYMENTS_DISABLED_WORDING} />;
  if (owedRefunds?.some(needsTeacherAction)) {
    return (
      <Banner
        tone="caution"
        icon="cash-refund"
        title="A refund needs your attention"
        message="A student hasn’t had their money back yet."
        action={{ label: 'See refunds', onPress: openPayouts }}
      />
    );
  }

  // The user's own record is in the offline cache, and the account is not.
  const state = account ?? { status: teacher?.payoutStatus ?? 'none', needsDetails: false };
  const { actionLabel, isActionRequired, ...wording } = getPayoutWording(state);
  if (state.status === 'active') {
    return (
      <ListGroup>
        <ListRow icon={wording.icon} label={wording.title} value="Takings" onPress={openPayouts} />
      </ListGroup>
    );
  }
  const label = isActionRequired ? actionLabel : 'See payouts';
  return <Banner {...wording} action={{ label, onPress: openPayouts }} />;
}
