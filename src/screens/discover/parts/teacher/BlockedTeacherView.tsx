import type { Teacher } from '@unfurl/contract';
import { useState, type ReactElement } from 'react';
import { EmptyView } from '../../../../components/common';
import { BlockDialog } from '../../../../components/safety/BlockDialog';
import { formatTeacherName } from '../../../../utils/names';

export function BlockedTeacherView({ teacher }: { teacher: Teacher }): ReactElement {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <EmptyView
        icon="account-cancel-outline"
        tone="neutral"
        title={`You blocked ${formatTeacherName(teacher)}`}
        message="Their events and messages are hidden from you."
        action={{ label: 'Unblock', onPress: () => setIsDialogOpen(true) }}
      />
      <BlockDialog
        visible={isDialogOpen}
        action="unblock"
        person={teacher}
        onClose={() => setIsDialogOpen(false)}
      />
    </>
  );
}
