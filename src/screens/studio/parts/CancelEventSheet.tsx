import { yupResolver } from '@hookform/resolvers/yup';
import {
  eventCancellationSchema,
  MAX_CANCELLATION_NOTE_LENGTH,
  type EventCancellation,
} from '@unfurl/contract';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import {
  Banner,
  Button,
  FormTextField,
  Row,
  Sheet,
  showToast,
  Stack,
  Text,
} from '../../../components/common';
import { useCancelEvent } from '../../../hooks/data/useEventMutations';
import { useEventStats } from '../../../hooks/data/useStudio';
import { getErrorMessage } from '../../../services/requestError';
import { describeCancellationImpact } from '../../../utils/studioLabels';
import type { EventDialogProps } from './eventDialogProps';
import { ImpactNotice } from './ImpactNotice';
import { ScopeOptions } from './ScopeOptions';

export function CancelEventSheet({ event, visible, onClose }: EventDialogProps): ReactElement {
  const { control, handleSubmit } = useForm<EventCancellation>({
    resolver: yupResolver(eventCancellationSchema),
    defaultValues: { scope: 'single', note: '' },
  });
  const { field: scope } = useController({ control, name: 'scope' });
  const stats = useEventStats(event.id, scope.value);
  const cancellation = useCancelEvent(event.id);
  const eventCount = stats.data?.eventCount ?? 1;

  function submitCancellation(input: EventCancellation): void {
    cancellation.mutate(input, {
      onSuccess() {
        onClose();
        showToast(input.scope === 'following' ? 'Dates cancelled' : 'Event cancelled');
      },
    });
  }

  const footer = (
    <>
      {cancellation.error && <Banner tone="danger" message={getErrorMessage(cancellation.error)} />}
      <Row align="stretch">
        <Button
          label="Keep it"
          variant="outline"
          fill
          disabled={cancellation.isPending}
          onPress={onClose}
        />
        <Button
          label={eventCount > 1 ? `Cancel ${eventCount} dates` : 'Cancel event'}
          variant="danger"
          fill
          busy={cancellation.isPending}
          disabled={!stats.data}
          onPress={handleSubmit(submitCancellation)}
        />
      </Row>
    </>
  );

  return (
    <Sheet
      visible={visible}
      title="Cancel this event?"
      footer={footer}
      onClose={onClose}
      onClosed={() => cancellation.isError && cancellation.reset()}
    >
      <Stack gap="lg">
        <ScopeOptions event={event} value={scope.value} onChange={scope.onChange} />
        <ImpactNotice stats={stats} describeImpact={describeCancellationImpact} />
        {Boolean(stats.data?.attendeeCount) && (
          <FormTextField
            control={control}
            name="note"
            label="Note (optional)"
            placeholder="Tell your students why, or when you are back"
            multiline
            maxCharacters={MAX_CANCELLATION_NOTE_LENGTH}
          />
        )}
        <Text variant="detail" color="inkMuted">
          A cancellation can’t be undone.
        </Text>
      </Stack>
    </Sheet>
  );
}
