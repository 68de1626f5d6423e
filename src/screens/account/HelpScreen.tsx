import type { ReactElement } from 'react';
import { Page, TopBar } from '../../components/common';

export function HelpScreen(): ReactElement {
  return <Page header={<TopBar title="Help" />}>{null}</Page>;
}
