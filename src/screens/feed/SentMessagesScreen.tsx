import type { ReactElement } from 'react';
import { Page, TopBar } from '../../components/common';

export function SentMessagesScreen(): ReactElement {
  return <Page header={<TopBar title="Messages" />}>{null}</Page>;
}
