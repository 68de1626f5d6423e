import type { ReactElement } from 'react';
import { Page, TopBar } from '../../components/common';

export function CheckoutScreen(): ReactElement {
  return <Page header={<TopBar title="Checkout" />}>{null}</Page>;
}
