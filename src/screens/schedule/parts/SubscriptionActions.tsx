import type { ReactElement } from 'react';
import { FactRow, ListGroup, ListRow } from '../../../components/common';
import { showErrorToast } from '../../../components/data';
import { useOpenUrl } from '../../../components/links/useOpenUrl';
import type { SubscriptionChange } from '../../../hooks/data/useCalendarSubscription';
import { useDevice } from '../../../hooks/useDevice';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { buildSubscribeUrl } from '../../../utils/calendarEntries';

interface SubscriptionActionsProps {
  url: string;
  onRequestChange: (change: SubscriptionChange) => void;
}

export function SubscriptionActions({
  url,
  onRequestChange,
}: SubscriptionActionsProps): ReactElement {
  const { platform, sharing } = useDevice();
  const openUrl = useOpenUrl();
  const isOffline = useIsOffline();

  return (
    <>
      <ListGroup>
        <ListRow
          icon="calendar-sync-outline"
          label={platform === 'ios' ? 'Subscribe in Calendar' : 'Subscribe in Google Calendar'}
          onPress={() => openUrl(buildSubscribeUrl(url, platform))}
        />
        <ListRow
          icon="link-variant"
          label="Share the link"
          description="For any other calendar app"
          onPress={() =>
            sharing.shareLink({ title: 'My Unfurl schedule', url }).catch(showErrorToast)
          }
        />
        <ListRow
          icon="autorenew"
          label="Replace the link"
          disabled={isOffline}
          onPress={() => onRequestChange('issue')}
        />
        <ListRow
          icon="link-variant-off"
          label="Turn off the link"
          destructive
          disabled={isOffline}
          onPress={() => onRequestChange('revoke')}
        />
      </ListGroup>
      <FactRow
        icon="lock-outline"
        text="Keep it private. Anyone with the link can see your events, with their addresses and video links."
      />
    </>
  );
}
