import { PAYOUT_RETURN_PATH } from '@unfurl/contract';
import type { ReactElement } from 'react';
import { Page, TopBar } from '../../components/common';
import { HostedPage } from '../../components/payments/HostedPage';
import type { StackScreenProps } from '../../types/routes';

export function PayoutOnboardingScreen({
  navigation,
  route,
}: StackScreenProps<'PayoutOnboarding'>): ReactElement {
  return (
    <Page scroll={false} header={<TopBar title="Payout set-up" leading="close" />}>
      <HostedPage
        url={route.params.url}
        label="Payout set-up page"
        returnPathPrefix={PAYOUT_RETURN_PATH}
        onReturn={() => navigation.goBack()}
      />
    </Page>
  );
}
