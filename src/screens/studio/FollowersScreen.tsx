import type { ReactElement } from 'react';
import { Page, TopBar } from '../../components/common';

export function FollowersScreen(): ReactElement {
  return <Page header={<TopBar title="Followers" />}>{null}</Page>;
}
