import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import type { ReactElement } from 'react';
import { Button } from '../../../components/common';
import { useNow } from '../../../hooks/useNow';

const RESEND_DELAY_SECONDS = 30;

interface ResendButtonProps {
  sentAt: Date;
  busy: boolean;
  onPress: () => void;
}

export function ResendButton({ sentAt, busy, onPress }: ResendButtonProps): ReactElement {
  const now = useNow(1000);
  const remainingSeconds = RESEND_DELAY_SECONDS - differenceInSeconds(now, sentAt);
  const isWaiting = remainingSeconds > 0;

  return (
    <Button
      label={isWaiting ? `Resend in ${remainingSeconds}s` : 'Resend code'}
      variant="text"
      compact
      busy={busy}
      disabled={isWaiting}
      onPress={onPress}
    />
  );
}
