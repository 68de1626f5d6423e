import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';
import { ListGroup, ListRow, Page, TabHeader } from '../../components/common';
import { OfflineBar } from '../../components/data';
import { NotificationsDeniedBanner } from '../../components/notifications/NotificationsDeniedBanner';
import { ShareButton } from '../../components/sharing/ShareButton';
import { useRefetchUserOnFocus } from '../../hooks/data/useAccount';
import { useCurrentUser } from '../../hooks/useSession';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { IdentityCard } from './parts/IdentityCard';
import { SignOutRow } from './parts/SignOutRow';
import { TeacherModeRow } from './parts/TeacherModeRow';

export function AccountScreen(): ReactElement {
  const user = useCurrentUser();
  const { navigate } = useStackNavigation();
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  useRefetchUserOnFocus();

  const shareButton = <ShareButton collection="teachers" id={user.id} title={user.displayName} />;
  return (
    <Page
      gap="lg"
      scrollRef={scrollRef}
      header={
        <>
          <TabHeader title="Profile" actions={user.isTeacher && shareButton} />
          <OfflineBar />
        </>
      }
    >
      <IdentityCard user={user} onEdit={() => navigate('EditAccount')} />
      <NotificationsDeniedBanner />
      <ListGroup>
        <ListRow
          icon="account-heart-outline"
          label="Following"
          onPress={() => navigate('Following')}
        />
        <ListRow
          icon="bell-outline"
          label="Notifications"
          onPress={() => navigate('NotificationSettings')}
        />
        <ListRow
          icon="calendar-clock-outline"
          label="Reminders and calendar"
          onPress={() => navigate('ScheduleSettings')}
        />
      </ListGroup>
      <ListGroup>
        <TeacherModeRow />
        {user.isTeacher && (
          <ListRow icon="bank-outline" label="Payouts" onPress={() => navigate('Payouts')} />
        )}
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="account-cancel-outline"
          label="Blocked people"
          onPress={() => navigate('BlockedUsers')}
        />
        <ListRow icon="help-circle-outline" label="Help" onPress={() => navigate('Help')} />
        <ListRow
          icon="information-outline"
          label="About Unfurl"
          onPress={() => navigate('About')}
        />
      </ListGroup>
      <ListGroup>
        <SignOutRow />
        <ListRow
          icon="trash-can-outline"
          label="Delete account"
          destructive
          onPress={() => navigate('AccountDeletion')}
        />
      </ListGroup>
    </Page>
  );
}
