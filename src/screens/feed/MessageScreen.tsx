import type { ReactElement } from 'react';
import { Page, TopBar } from '../../components/common';

export function MessageScreen(): ReactElement {
  return <Page header={<TopBar title="Message" />}>{null}</Page>;
}
