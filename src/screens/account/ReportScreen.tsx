import type { ReactElement } from 'react';
import { Page, TopBar } from '../../components/common';

export function ReportScreen(): ReactElement {
  return <Page header={<TopBar title="Report" />}>{null}</Page>;
}
