import type { NotificationKind, NotificationPreferences } from '@unfurl/contract';
import type { ReactElement } from 'react';
import {
  Banner,
  ListGroup,
  ListRow,
  Page,
  Section,
  Skeleton,
  SkeletonGroup,
  SwitchRow,
  TopBar,
} from '../../components/common';
import { OfflineBar, QueryView, showErrorToast } from '../../components/data';
import { NotificationsDeniedBanner } from '../../components/notifications/NotificationsDeniedBanner';
import {
  useNotificationPreferences,
  useSetNotificationPreference,
} from '../../hooks/data/useNotificationPreferences';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import type { IconName } from '../../theme';
import type { StackScreenProps } from '../../types/routes';

const KIND_ROWS: Record<NotificationKind, { icon: IconName; label: string }> = {
  newEvents: { icon: 'calendar-plus', label: 'New events' },
  followerMessages: { icon: 'message-text-outline', label: 'Messages to followers' },
  bookingConfirmations: { icon: 'check-circle-outline', label: 'Confirmations' },
  attendeeMessages: { icon: 'bullhorn-outline', label: 'Messages to attendees' },
};

interface PreferenceRowProps {
  kind: NotificationKind;
  preferences: NotificationPreferences;
}

function PreferenceRow({ kind, preferences }: PreferenceRowProps): ReactElement {
  const isOffline = useIsOffline();
  const setPreference = useSetNotificationPreference();
  return (
    <SwitchRow
      {...KIND_ROWS[kind]}
      value={preferences[kind]}
      disabled={isOffline}
      onChange={isEnabled => setPreference.mutate({ kind, isEnabled }, { onError: showErrorToast })}
    />
  );
}

export function NotificationSettingsScreen({
  navigation,
}: StackScreenProps<'NotificationSettings'>): ReactElement {
  const query = useNotificationPreferences();
  const { permission, requestPermission } = useNotificationPermission();

  return (
    <Page
      header={
        <>
          <TopBar title="Notifications" />
          <OfflineBar />
        </>
      }
    >
      <NotificationsDeniedBanner />
      {permission === 'undetermined' && (
        <Banner
          icon="bell-ring-outline"
          message="Unfurl needs your permission to show notifications on this phone."
          action={{ label: 'Turn on notifications', onPress: requestPermission }}
        />
      )}
      <QueryView
        query={query}
        skeleton={
          <SkeletonGroup count={2} gap="xl">
            <Skeleton height={150} radius="card" />
          </SkeletonGroup>
        }
      >
        {preferences => (
          <>
            <Section title="Teachers you follow">
              <ListGroup>
                <PreferenceRow kind="newEvents" preferences={preferences} />
                <PreferenceRow kind="followerMessages" preferences={preferences} />
              </ListGroup>
            </Section>
            <Section title="Your bookings" subtitle="These always come by e-mail too.">
              <ListGroup>
                <PreferenceRow kind="bookingConfirmations" preferences={preferences} />
                <PreferenceRow kind="attendeeMessages" preferences={preferences} />
                <ListRow
                  icon="calendar-alert"
                  label="Changes, cancellations and refunds"
                  description="Always on"
                />
              </ListGroup>
            </Section>
          </>
        )}
      </QueryView>
      <ListGroup>
        <ListRow
          icon="alarm"
          label="Reminders"
          description="Choose how long before an event"
          onPress={() => navigation.navigate('ScheduleSettings')}
        />
      </ListGroup>
    </Page>
  );
}
