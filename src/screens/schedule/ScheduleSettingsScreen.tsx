import type { ReactElement } from 'react';
import { Page, TopBar } from '../../components/common';

export function ScheduleSettingsScreen(): ReactElement {
  return <Page header={<TopBar title="Reminders and calendar" />}>{null}</Page>;
}
