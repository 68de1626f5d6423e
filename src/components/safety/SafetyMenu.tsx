import type { PersonSummary, ReportInput } from '@unfurl/contract';
import { useState, type ReactElement } from 'react';
import { useCurrentUser } from '../../hooks/useSession';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { formatPersonName } from '../../utils/names';
import { ActionSheet, IconButton, type MenuAction } from '../common';
import { BlockDialog, type BlockAction } from './BlockDialog';

interface SafetyMenuProps {
  /** The teacher, author or follower who can be blocked. */
  person: PersonSummary;
  isBlocked?: boolean;
  /** Omit it where there is no content to report, as for a follower. */
  reportTarget?: Pick<ReportInput, 'targetType' | 'targetId'>;
  /** The button's accessible name. */
  label?: string;
  variant?: 'plain' | 'raised';
}

/** A button that offers Report and Block. It renders nothing when `person` is the current user. */
export function SafetyMenu({
  person,
  isBlocked = false,
  reportTarget,
  label = 'More options',
  variant,
}: SafetyMenuProps): ReactElement | null {
  const user = useCurrentUser();
  const navigation = useStackNavigation();
  const [openView, setOpenView] = useState<'menu' | 'dialog' | null>(null);
  // Fixed when the dialog opens, so that its text does not change while it closes.
  const [blockAction, setBlockAction] = useState<BlockAction>('block');
  if (person.id === user.id) return null;

  const closeView = (): void => setOpenView(null);

  function openBlockDialog(): void {
    setBlockAction(isBlocked ? 'unblock' : 'block');
    setOpenView('dialog');
  }

  const actions: MenuAction[] = [];
  if (reportTarget) {
    actions.push({
      icon: 'flag-outline',
      label: `Report this ${reportTarget.targetType}`,
      onPress: () => navigation.navigate('Report', reportTarget),
    });
  }
  actions.push({
    icon: isBlocked ? 'account-check-outline' : 'account-cancel-outline',
    label: `${isBlocked ? 'Unblock' : 'Block'} ${formatPersonName(person)}`,
    destructive: !isBlocked,
    onPress: openBlockDialog,
  });

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={label}
        variant={variant}
        onPress={() => setOpenView('menu')}
      />
      <ActionSheet
        visible={openView === 'menu'}
        title="More options"
        actions={actions}
        onClose={closeView}
      />
      <BlockDialog
        visible={openView === 'dialog'}
        action={blockAction}
        person={person}
        onClose={closeView}
      />
    </>
  );
}
