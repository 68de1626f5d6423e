import type { ReactElement } from 'react';
import { Page, TopBar } from '../../components/common';

export function FollowingScreen(): ReactElement {
  return <Page header={<TopBar title="Following" />}>{null}</Page>;
}
