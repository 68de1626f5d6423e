import type { ReactElement } from 'react';
import { Page, TopBar } from '../../components/common';

export function NotificationSettingsScreen(): ReactElement {
  return <Page header={<TopBar title="Notifications" />}>{null}</Page>;
}
