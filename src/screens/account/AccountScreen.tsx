import type { ReactElement } from 'react';
import { Page, TabHeader } from '../../components/common';

export function AccountScreen(): ReactElement {
  return <Page header={<TabHeader title="Profile" />}>{null}</Page>;
}
