import type { MessageInput } from '@unfurl/contract';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { Field, PickerField, RadioCard, Stack } from '../../../components/common';
import { useEvent } from '../../../hooks/data/useEvent';
import { useAudienceSize } from '../../../hooks/data/useMessages';
import { useNow } from '../../../hooks/useNow';
import { formatEventStart } from '../../../utils/eventTimes';
import { formatCount } from '../../../utils/numbers';
import { AudienceEventSheet } from './AudienceEventSheet';

function useReachLabel(eventId: string | null): string | undefined {
  const { data } = useAudienceSize(eventId);
  if (!data) return undefined;
  if (data.recipientCount === 0) return 'Reaches nobody yet';
  return `Reaches ${formatCount(data.recipientCount, 'person', 'people')}`;
}

function EventPicker({ eventId, onPress }: { eventId: string; onPress: () => void }): ReactElement {
  const { data: event } = useEvent(eventId);
  const now = useNow();
  return (
    <PickerField
      label="Event"
      icon="calendar-blank-outline"
      value={event?.title}
      hint={event && formatEventStart(event, now)}
      onPress={onPress}
    />
  );
}

/** The event audience is selected by choosing an event, so it never lacks one. */
export function AudienceField({ control }: { control: Control<MessageInput> }): ReactElement {
  const audience = useController({ control, name: 'audience' });
  const event = useController({ control, name: 'eventId' });
  const followerReachLabel = useReachLabel(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const eventId = event.field.value;
  const selectedReachLabel = useReachLabel(eventId);
  const openSheet = (): void => setIsSheetOpen(true);

  function selectAudience(selectedEventId: string | null): void {
    audience.field.onChange(selectedEventId ? 'event' : 'followers');
    event.field.onChange(selectedEventId);
    setIsSheetOpen(false);
  }

  return (
    <>
      <Field label="Send to" error={event.fieldState.error?.message}>
        <Stack role="radiogroup" aria-label="Send to" gap="sm">
          <RadioCard
            icon="account-multiple-outline"
            label="All followers"
            description={followerReachLabel ?? 'Everyone who follows you'}
            selected={!eventId}
            onPress={() => selectAudience(null)}
          />
          <RadioCard
            icon="calendar-check"
            label="Attendees of an event"
            description={(eventId && selectedReachLabel) || 'They get an e-mail too'}
            selected={eventId !== null}
            onPress={openSheet}
          />
        </Stack>
      </Field>
      {eventId !== null && <EventPicker eventId={eventId} onPress={openSheet} />}
      <AudienceEventSheet
        visible={isSheetOpen}
        selectedId={eventId}
        onSelect={selectAudience}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
