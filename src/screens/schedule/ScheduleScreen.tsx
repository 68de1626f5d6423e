import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { SchedulePeriod } from '@unfurl/contract';
import type { ReactElement } from 'react';
import {
  IconButton,
  Page,
  SegmentedControl,
  TabHeader,
  type Option,
} from '../../components/common';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { TabRoutes } from '../../types/routes';
import { PastView } from './parts/PastView';
import { UpcomingView } from './parts/UpcomingView';

const PERIOD_OPTIONS: Option<SchedulePeriod>[] = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
];

export function ScheduleScreen({
  navigation,
  route,
}: BottomTabScreenProps<TabRoutes, 'Schedule'>): ReactElement {
  const stackNavigation = useStackNavigation();
  const period = route.params?.period ?? 'upcoming';
  const setPeriod = (value: SchedulePeriod): void => navigation.setParams({ period: value });

  const header = (
    <TabHeader
      title="Schedule"
      actions={
        <IconButton
          icon="bell-cog-outline"
          label="Reminders and calendar"
          onPress={() => stackNavigation.navigate('ScheduleSettings')}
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
      {period === 'upcoming' ? (
        <UpcomingView
          requestedDate={route.params?.date}
          onRequestHandled={() => navigation.setParams({ date: undefined })}
          onShowPast={() => setPeriod('past')}
        />
      ) : (
        <PastView />
      )}
    </Page>
  );
}
