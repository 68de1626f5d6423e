import type { TimeZoneOption } from '@unfurl/contract';
import { minutesInHour } from 'date-fns/constants';
import { useEffect, useMemo, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Banner, SelectField } from '../../../components/common';
import { useTimeZones } from '../../../hooks/data/useEditorOptions';
import { joinParts } from '../../../utils/text';
import { EditorField } from './EditorField';
import { setFieldValues, useEventFormContext } from './useEventForm';
import { useSuggestedDefaults } from './useVenueLocation';

/** "UTC+1" or "UTC−3:30". */
function formatUtcOffset(offsetMinutes: number): string {
  const hourCount = Math.floor(Math.abs(offsetMinutes) / minutesInHour);
  const minuteCount = Math.abs(offsetMinutes) % minutesInHour;
  return `UTC${offsetMinutes < 0 ? '−' : '+'}${hourCount}${minuteCount > 0 ? `:${minuteCount}` : ''}`;
}

function formatZoneName(timezone: string): string {
  return timezone.replace(/_/g, ' ');
}

function describeZone({ timezone, offsetMinutes }: TimeZoneOption): string {
  return joinParts([formatUtcOffset(offsetMinutes), formatZoneName(timezone)]);
}

export function TimeZoneField({ disabled }: { disabled: boolean }): ReactElement {
  const form = useEventFormContext();
  const { control, resetField } = form;
  const [timezone, isChosen, mode] = useWatch({
    control,
    name: ['timezone', 'isTimezoneChosen', 'mode'],
  });
  const { data: zones, error: zonesError, refetch: refetchZones } = useTimeZones();
  const suggestedZone = useSuggestedDefaults()?.timezone;
  const options = useMemo(
    () =>
      (zones ?? []).map(zone => ({
        value: zone.timezone,
        label: zone.zoneLabel,
        description: describeZone(zone),
      })),
    [zones],
  );
  const venueOption = options.find(option => option.value === suggestedZone);
  const differsFromVenue = mode === 'in_person' && isChosen && suggestedZone !== timezone;

  // A suggestion replaces the default value, so it does not count as an unsaved change.
  useEffect(() => {
    if (suggestedZone && !isChosen) resetField('timezone', { defaultValue: suggestedZone });
  }, [suggestedZone, isChosen, resetField]);

  function chooseZone(zone: string): void {
    setFieldValues(form, { timezone: zone, isTimezoneChosen: true });
  }

  return (
    <>
      <EditorField name="timezone">
        {field => (
          <SelectField
            {...field}
            label="Time zone"
            icon="earth"
            placeholder={formatZoneName(timezone)}
            options={options}
            disabled={disabled}
            onChange={chooseZone}
          />
        )}
      </EditorField>
      {zonesError && (
        <Banner
          tone="caution"
          message="The list of time zones didn’t load."
          action={{ label: 'Try again', onPress: () => void refetchZones() }}
        />
      )}
      {venueOption && differsFromVenue && !disabled && (
        <Banner
          tone="notice"
          message={`The venue is on ${venueOption.label}.`}
          action={{
            label: `Use ${venueOption.label}`,
            onPress: () => chooseZone(venueOption.value),
          }}
        />
      )}
    </>
  );
}
