import type { ReactElement } from 'react';
import { Page, TopBar } from '../../components/common';

export function BlockedUsersScreen(): ReactElement {
  return <Page header={<TopBar title="Blocked people" />}>{null}</Page>;
}
