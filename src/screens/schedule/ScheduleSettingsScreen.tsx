import type { ReactElement } from 'react';
import { Page, TopBar } from '../../components/common';
import { OfflineBar } from '../../components/data';
import { CalendarSettings } from './parts/CalendarSettings';
import { ReminderSettings } from './parts/ReminderSettings';

export function ScheduleSettingsScreen(): ReactElement {
  return (
    <Page
      gap="xxl"
      header={
        <>
          <TopBar title="Reminders and calendar" />
          <OfflineBar />
        </>
      }
    >
      <ReminderSettings />
      <CalendarSettings />
    </Page>
  );
}
