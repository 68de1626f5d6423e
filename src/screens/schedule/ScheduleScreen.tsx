import type { ReactElement } from 'react';
import { Page, TabHeader } from '../../components/common';

export function ScheduleScreen(): ReactElement {
  return <Page header={<TabHeader title="Schedule" />}>{null}</Page>;
}
