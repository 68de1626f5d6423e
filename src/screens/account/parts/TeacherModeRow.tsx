import type { Blocker } from '@unfurl/contract';
import { useState, type ReactElement } from 'react';
import { ConfirmDialog, Sheet, showToast, SwitchRow } from '../../../components/common';
import { useDisableTeacherMode } from '../../../hooks/data/useAccount';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useCurrentUser } from '../../../hooks/useSession';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { getErrorMessage, hasErrorCode } from '../../../services/requestError';
import { BlockerList } from './BlockerList';
import { useOpenBlocker } from './useOpenBlocker';

export function TeacherModeRow(): ReactElement {
  const navigation = useStackNavigation();
  const { isTeacher } = useCurrentUser();
  const isOffline = useIsOffline();
  const openBlocker = useOpenBlocker();
  const { mutate: disableTeacherMode, reset, isPending, error } = useDisableTeacherMode();
  const [isOpen, setIsOpen] = useState(false);
  const isBlocked = hasErrorCode(error, 'teacher_mode_blocked');
  const blockers = isBlocked ? error.details.blockers : undefined;

  function handleChange(isEnabled: boolean): void {
    if (isEnabled) {
      navigation.navigate('TeacherSetup');
    } else {
      reset();
      setIsOpen(true);
    }
  }

  function handleDisabled(): void {
    setIsOpen(false);
    showToast('Teacher mode is off');
  }

  function handleBlockerPress(blocker: Blocker): void {
    setIsOpen(false);
    openBlocker(blocker);
  }

  return (
    <>
      <SwitchRow
        icon="storefront-outline"
        label="Teacher mode"
        description={isTeacher ? 'Students can find you' : 'Publish your own events'}
        value={isTeacher}
        disabled={isOffline}
        onChange={handleChange}
      />
      <ConfirmDialog
        visible={isOpen && !isBlocked}
        icon="storefront-outline"
        title="Turn off teacher mode?"
        message="Your teacher profile and the Studio tab will be hidden. We’ll keep your followers, drafts and payout account for when you come back."
        confirmLabel="Turn off"
        busy={isPending}
        error={error && !isBlocked ? getErrorMessage(error) : null}
        onConfirm={() => disableTeacherMode(undefined, { onSuccess: handleDisabled })}
        onCancel={() => setIsOpen(false)}
      />
      <Sheet
        visible={isOpen && isBlocked}
        title="Before you turn it off"
        onClose={() => setIsOpen(false)}
      >
        <BlockerList blockers={blockers ?? []} onPress={handleBlockerPress} />
      </Sheet>
    </>
  );
}
