import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import type { PayoutAccount } from '@unfurl/contract';
import { useCallback, useState, type ReactElement } from 'react';
import { EmptyView, Page, TopBar } from '../../components/common';
import { OfflineBar, QueryView, useRefreshControl } from '../../components/data';
import {
  getPayoutWording,
  PAYMENTS_DISABLED_WORDING,
} from '../../components/payments/payoutWording';
import { queryKeys } from '../../hooks/data/queryKeys';
import { usePayoutAccount } from '../../hooks/data/usePayouts';
import { hasErrorCode } from '../../services/requestError';
import { OnboardingButton } from './parts/OnboardingButton';
import { OwedRefundList } from './parts/OwedRefundList';
import { PayoutReview } from './parts/PayoutReview';
import { PayoutSetup } from './parts/PayoutSetup';
import { PayoutCardSkeleton, PayoutStatusCard } from './parts/PayoutStatusCard';
import { TakingsList } from './parts/TakingsList';

export function PayoutsScreen(): ReactElement {
  const queryClient = useQueryClient();
  const accountQuery = usePayoutAccount();
  const [chosenCountry, setChosenCountry] = useState<string>();
  const wording = accountQuery.data && getPayoutWording(accountQuery.data);

  const refetchPayouts = useCallback(() => {
    void queryClient.invalidateQueries({ queryKey: queryKeys.payouts }, { cancelRefetch: false });
  }, [queryClient]);
  useFocusEffect(refetchPayouts);
  const refreshControl = useRefreshControl(() => {
    refetchPayouts();
    return accountQuery.refetch({ cancelRefetch: false });
  });

  function renderStatus(account: PayoutAccount): ReactElement {
    if (account.status === 'active') return <PayoutStatusCard account={account} />;
    if (!wording?.isActionRequired) return <PayoutReview account={account} />;
    const country = chosenCountry ?? account.country;
    return <PayoutSetup account={account} country={country} onCountryChange={setChosenCountry} />;
  }

  return (
    <Page
      refreshControl={refreshControl}
      header={
        <>
          <TopBar title="Payouts" />
          <OfflineBar updatedAt={accountQuery.dataUpdatedAt} />
        </>
      }
      footer={
        wording?.isActionRequired && (
          <OnboardingButton label={wording.actionLabel} variant="primary" country={chosenCountry} />
        )
      }
    >
      {hasErrorCode(accountQuery.error, 'payments_disabled') ? (
        <EmptyView {...PAYMENTS_DISABLED_WORDING} />
      ) : (
        <QueryView query={accountQuery} skeleton={<PayoutCardSkeleton count={3} />}>
          {account => (
            <>
              {renderStatus(account)}
              <OwedRefundList />
              <TakingsList showsEmptyState={account.status === 'active'} />
            </>
          )}
        </QueryView>
      )}
    </Page>
  );
}
