import type { ReactElement } from 'react';
import { useDevice } from '../../hooks/useDevice';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { Banner } from '../common';
import { showErrorToast } from '../data';

/** Renders nothing unless the user has denied the notification permission. */
export function NotificationsDeniedBanner(): ReactElement | null {
  const { links } = useDevice();
  const { permission } = useNotificationPermission();
  if (permission !== 'denied') return null;

  return (
    <Banner
      tone="caution"
      icon="bell-off-outline"
      title="Notifications are off"
      message="You won’t get reminders or alerts. We still e-mail you about your bookings."
      action={{
        label: 'Open settings',
        onPress: () => links.openSystemSettings().catch(showErrorToast),
      }}
    />
  );
}
