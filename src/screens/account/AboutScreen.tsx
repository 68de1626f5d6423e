import type { ReactElement } from 'react';
import { Page, TopBar } from '../../components/common';

export function AboutScreen(): ReactElement {
  return <Page header={<TopBar title="About" />}>{null}</Page>;
}
