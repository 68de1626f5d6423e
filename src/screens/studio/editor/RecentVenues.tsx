import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Chip, Rail } from '../../../components/common';
import { useVenues } from '../../../hooks/data/useEditorOptions';
import { toVenueValues } from '../../../utils/eventForm';
import { joinParts } from '../../../utils/text';
import { setFieldValues, useEventFormContext } from './useEventForm';

export function RecentVenues(): ReactElement | null {
  const form = useEventFormContext();
  const [venueName, address] = useWatch({ control: form.control, name: ['venueName', 'address'] });
  const { data: venues = [] } = useVenues();
  if (venues.length === 0) return null;

  return (
    <Rail gap="sm">
      {venues.map(toVenueValues).map(venue => {
        const fullName = joinParts([venue.venueName, venue.address], ', ');
        return (
          <Chip
            key={fullName}
            role="button"
            icon="history"
            label={venue.venueName || venue.address}
            aria-label={`Use ${fullName}`}
            selected={venue.venueName === venueName && venue.address === address}
            onPress={() => setFieldValues(form, venue)}
          />
        );
      })}
    </Rail>
  );
}
