import type { ReactElement } from 'react';
import { Button } from '../../../components/common';
import { showErrorToast } from '../../../components/data';
import { useConnectPayouts } from '../../../hooks/data/usePayouts';
import { useIsOffline } from '../../../hooks/useIsOffline';

interface OnboardingButtonProps {
  label: string;
  variant: 'primary' | 'secondary';
  /** Defaults to the account's country or, before there is an account, the suggested one. */
  country?: string;
}

export function OnboardingButton({ label, variant, country }: OnboardingButtonProps): ReactElement {
  const isOffline = useIsOffline();
  const connection = useConnectPayouts();
  return (
    <Button
      label={label}
      variant={variant}
      compact={variant === 'secondary'}
      busy={connection.isPending}
      disabled={isOffline}
      onPress={() => connection.mutate({ country }, { onError: showErrorToast })}
    />
  );
}
