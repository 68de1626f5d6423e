import type { ReactElement } from 'react';
import { Page, TabHeader } from '../../components/common';

export function FeedScreen(): ReactElement {
  return <Page header={<TabHeader title="Feed" />}>{null}</Page>;
}
