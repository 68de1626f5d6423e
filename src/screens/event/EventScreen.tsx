import type { ReactElement } from 'react';
import { Page, TopBar } from '../../components/common';

export function EventScreen(): ReactElement {
  return <Page header={<TopBar title="Event" />}>{null}</Page>;
}
