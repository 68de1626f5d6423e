import type { ReactElement } from 'react';
import { Page, TopBar } from '../../components/common';

export function PayoutOnboardingScreen(): ReactElement {
  return <Page header={<TopBar title="Connect payouts" />}>{null}</Page>;
}
