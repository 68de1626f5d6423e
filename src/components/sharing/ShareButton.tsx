import type { ReactElement } from 'react';
import { useDevice } from '../../hooks/useDevice';
import { IconButton } from '../common';
import { useShareLink, type ShareTarget } from './useShareLink';

const PLATFORM_ICONS = { ios: 'export-variant', android: 'share-variant-outline' } as const;

interface ShareButtonProps extends ShareTarget {
  variant?: 'plain' | 'raised';
}

export function ShareButton({ variant, ...target }: ShareButtonProps): ReactElement {
  const { platform } = useDevice();
  const shareLink = useShareLink();
  return (
    <IconButton
      icon={PLATFORM_ICONS[platform]}
      label="Share"
      variant={variant}
      onPress={() => shareLink(target)}
    />
  );
}
