import { getSharePath, type ShareableCollection } from '@unfurl/contract';
import type { ReactElement } from 'react';
import { useDevice } from '../../hooks/useDevice';
import { useSettings } from '../../hooks/useSettings';
import { IconButton } from '../common';
import { showErrorToast } from '../data';

const PLATFORM_ICONS = { ios: 'export-variant', android: 'share-variant-outline' } as const;

interface ShareButtonProps {
  collection: ShareableCollection;
  id: string;
  /** The event's title or the teacher's name. */
  title: string;
  variant?: 'plain' | 'raised';
}

/** Opens the system share sheet with the link to the public page of an event or teacher. */
export function ShareButton({ collection, id, title, variant }: ShareButtonProps): ReactElement {
  const { platform, sharing } = useDevice();
  const url = useSettings().serverUrl + getSharePath(collection, id);
  return (
    <IconButton
      icon={PLATFORM_ICONS[platform]}
      label="Share"
      variant={variant}
      onPress={() => sharing.shareLink({ title, url }).catch(showErrorToast)}
    />
  );
}
