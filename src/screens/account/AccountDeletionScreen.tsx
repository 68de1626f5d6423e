import type { ReactElement } from 'react';
import { Page, TopBar } from '../../components/common';

export function AccountDeletionScreen(): ReactElement {
  return <Page header={<TopBar title="Delete account" />}>{null}</Page>;
}
