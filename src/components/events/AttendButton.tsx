import type { YogaEvent } from '@unfurl/contract';
import type { ReactElement } from 'react';
import { useDevice } from '../../hooks/useDevice';
import { isAddressHidden } from '../../utils/eventActions';
import { Button } from '../common';
import { showErrorToast } from '../data';
import { useOpenUrl } from '../links/useOpenUrl';

interface AttendButtonProps {
  event: YogaEvent;
  variant?: 'primary' | 'secondary';
}

/** Join or Directions. It renders nothing while the viewer has no link or exact address. */
export function AttendButton({ event, variant }: AttendButtonProps): ReactElement | null {
  const { links } = useDevice();
  const openUrl = useOpenUrl();
  const { onlineUrl, lat, lng } = event;

  if (onlineUrl) {
    return (
      <Button
        label="Join"
        icon="video-outline"
        variant={variant}
        compact
        onPress={() => openUrl(onlineUrl)}
      />
    );
  }
  if (lat === null || lng === null || isAddressHidden(event)) return null;

  const destination = { lat, lng, label: event.venueName ?? event.title };
  return (
    <Button
      label="Directions"
      icon="directions"
      variant={variant}
      compact
      onPress={() => links.openDirections(destination).catch(showErrorToast)}
    />
  );
}
