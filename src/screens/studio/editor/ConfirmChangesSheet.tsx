import type { SeriesScope } from '@unfurl/contract';
import { useState, type ReactElement } from 'react';
import { Button, Sheet, Stack, Text } from '../../../components/common';
import { useEventStats } from '../../../hooks/data/useStudio';
import { describeMoveImpact } from '../../../utils/studioLabels';
import type { EventDialogProps } from '../parts/eventDialogProps';
import { ImpactNotice } from '../parts/ImpactNotice';
import { ScopeOptions } from '../parts/ScopeOptions';

interface ConfirmChangesSheetProps extends EventDialogProps {
  /** Whether the edit changes the time or the location. */
  isMove: boolean;
  onConfirm: (scope: SeriesScope) => void;
}

export function ConfirmChangesSheet({
  event,
  visible,
  isMove,
  onConfirm,
  onClose,
}: ConfirmChangesSheetProps): ReactElement {
  const [scope, setScope] = useState<SeriesScope>('single');
  const stats = useEventStats(event.id, scope);
  const notifiesAttendees = isMove && Boolean(stats.data?.attendeeCount);

  function confirmChanges(): void {
    onClose();
    onConfirm(scope);
  }

  return (
    <Sheet
      visible={visible}
      title={isMove ? 'Move this event?' : 'Save your changes?'}
      onClose={onClose}
      footer={
        <Button
          label={notifiesAttendees ? 'Save and tell them' : 'Save'}
          disabled={isMove && !stats.data}
          onPress={confirmChanges}
        />
      }
    >
      <Stack gap="lg">
        <ScopeOptions event={event} value={scope} onChange={setScope} />
        {isMove ? (
          <ImpactNotice stats={stats} describeImpact={describeMoveImpact} />
        ) : (
          <Text variant="detail" color="inkMuted">
            The time and place stay the same, so nobody is notified.
          </Text>
        )}
      </Stack>
    </Sheet>
  );
}
