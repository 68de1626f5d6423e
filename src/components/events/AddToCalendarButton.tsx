import { useMutation } from '@tanstack/react-query';
import type { YogaEvent } from '@unfurl/contract';
import type { ReactElement } from 'react';
import { useDevice } from '../../hooks/useDevice';
import { toCalendarEntry } from '../../utils/calendarEntries';
import { Button, showToast } from '../common';
import { showErrorToast } from '../data';

interface AddToCalendarButtonProps {
  event: YogaEvent;
  compact?: boolean;
}

/** Opens the phone's own event form, filled in from `event`. */
export function AddToCalendarButton({ event, compact }: AddToCalendarButtonProps): ReactElement {
  const { calendar, links } = useDevice();
  const addition = useMutation({
    mutationFn: () => calendar.addEntry(toCalendarEntry(event)),
    onSuccess(result) {
      if (result === 'saved') showToast('Added to your calendar');
      if (result === 'denied') {
        showToast('Tap to allow it in your phone’s settings.', {
          title: 'Calendar access is off',
          tone: 'caution',
          onPress: () => links.openSystemSettings().catch(showErrorToast),
        });
      }
    },
    onError: showErrorToast,
  });

  return (
    <Button
      label="Add to calendar"
      icon="calendar-plus"
      variant="secondary"
      compact={compact}
      busy={addition.isPending}
      onPress={() => addition.mutate()}
    />
  );
}
