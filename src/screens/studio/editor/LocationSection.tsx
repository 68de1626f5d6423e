import type { EventMode } from '@unfurl/contract';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Section, SegmentedControl, type Option } from '../../../components/common';
import type { EditLimits } from '../../../utils/eventEdits';
import { EditorTextField } from './EditorField';
import { useEventFormContext } from './useEventForm';
import { VenueFields } from './VenueFields';

const MODE_OPTIONS: Option<EventMode>[] = [
  { value: 'in_person', label: 'In person', icon: 'map-marker-outline' },
  { value: 'online', label: 'Online', icon: 'video-outline' },
];

export function LocationSection({ limits }: { limits: EditLimits }): ReactElement {
  const { control } = useEventFormContext();
  const { field: mode } = useController({ control, name: 'mode' });
  return (
    <Section title="Where" gap="lg">
      {!limits.hasStarted && (
        <SegmentedControl
          label="In person or online"
          options={MODE_OPTIONS}
          value={mode.value}
          onChange={mode.onChange}
        />
      )}
      {mode.value === 'in_person' ? (
        <VenueFields isLocked={limits.hasStarted} />
      ) : (
        <EditorTextField
          name="onlineUrl"
          label="Link to join"
          icon="link-variant"
          placeholder="meet.example.com/your-room"
          hint="Only people with a confirmed booking see it."
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
    </Section>
  );
}
