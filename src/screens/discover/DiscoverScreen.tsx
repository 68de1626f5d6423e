import type { ReactElement } from 'react';
import { Page, TabHeader } from '../../components/common';

export function DiscoverScreen(): ReactElement {
  return <Page header={<TabHeader title="Discover" />}>{null}</Page>;
}
