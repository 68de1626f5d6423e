import type { ReactElement } from 'react';
import { Page, TopBar } from '../../components/common';

export function PayoutsScreen(): ReactElement {
  return <Page header={<TopBar title="Payouts" />}>{null}</Page>;
}
