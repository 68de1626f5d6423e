import { minutesInDay, minutesInHour } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { Banner, ChipGroup, Section, type Option } from '../../../components/common';
import { NotificationsDeniedBanner } from '../../../components/notifications/NotificationsDeniedBanner';
import { useNotificationPermission } from '../../../hooks/useNotificationPermission';
import { useReminderLeadTime } from '../../../hooks/useReminderLeadTime';

const LEAD_TIME_OPTIONS: Option<number | null>[] = [
  { value: null, label: 'Off' },
  { value: 15, label: '15 minutes' },
  { value: 30, label: '30 minutes' },
  { value: minutesInHour, label: '1 hour' },
  { value: 2 * minutesInHour, label: '2 hours' },
  { value: minutesInDay, label: '1 day' },
];

export function ReminderSettings(): ReactElement {
  const [leadMinutes, setLeadMinutes] = useReminderLeadTime();
  const { permission, requestPermission } = useNotificationPermission();

  return (
    <Section title="Reminders" subtitle="How long before each event should this phone remind you?">
      <ChipGroup
        label="Reminder time"
        options={LEAD_TIME_OPTIONS}
        value={leadMinutes}
        onChange={setLeadMinutes}
      />
      {permission === 'undetermined' && leadMinutes !== null && (
        <Banner
          icon="bell-ring-outline"
          message="Reminders start once you allow notifications."
          action={{ label: 'Allow notifications', onPress: requestPermission }}
        />
      )}
      <NotificationsDeniedBanner />
    </Section>
  );
}
