import type { ReactElement } from 'react';
import { Page, TopBar } from '../../components/common';

export function ComposerScreen(): ReactElement {
  return <Page header={<TopBar title="New message" />}>{null}</Page>;
}
