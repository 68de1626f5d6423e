import type { ReactElement } from 'react';
import { Page, TopBar } from '../../components/common';

export function PayScreen(): ReactElement {
  return <Page header={<TopBar title="Payment" />}>{null}</Page>;
}
