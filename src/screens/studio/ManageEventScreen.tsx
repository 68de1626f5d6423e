import type { ReactElement } from 'react';
import { Page, TopBar } from '../../components/common';

export function ManageEventScreen(): ReactElement {
  return <Page header={<TopBar title="Manage event" />}>{null}</Page>;
}
