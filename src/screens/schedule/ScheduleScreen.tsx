import type { SchedulePeriod } from '@unfurl/contract';
import { useState, type ReactElement } from 'react';
import {
  IconButton,
  Page,
  SegmentedControl,
  TabHeader,
  type Option,
} from '../../components/common';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { PastView } from './parts/PastView';
import { UpcomingView } from './parts/UpcomingView';

const PERIOD_OPTIONS: Option<SchedulePeriod>[] = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
];

export function ScheduleScreen(): ReactElement {
  const navigation = useStackNavigation();
  const [period, setPeriod] = useState<SchedulePeriod>('upcoming');

  const header = (
    <TabHeader
      title="Schedule"
      actions={
        <IconButton
          icon="bell-cog-outline"
          label="Reminders and calendar"
          onPress={() => navigation.navigate('ScheduleSettings')}
        />
      }
    >
      <SegmentedControl
        label="Period"
        options={PERIOD_OPTIONS}
        value={period}
        onChange={setPeriod}
      />
    </TabHeader>
  );

  return (
    <Page header={header} scroll={false}>
      {period === 'upcoming' ? <UpcomingView onShowPast={() => setPeriod('past')} /> : <PastView />}
    </Page>
  );
}
