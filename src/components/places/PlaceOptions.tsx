import type { NamedPoint, Place, PlacePrecision } from '@unfurl/contract';
import type { ReactElement } from 'react';
import type { IconName } from '../../theme';
import { formatPlaceContext, getPlaceKey, isSamePlace } from '../../utils/places';
import { OptionRow, Stack } from '../common';

const PRECISION_ICONS: Record<PlacePrecision, IconName> = {
  address: 'home-map-marker',
  street: 'road-variant',
  postcode: 'mailbox-outline',
  town: 'map-marker-outline',
  region: 'map-outline',
  country: 'flag-outline',
};

interface PlaceOptionsProps {
  /** The accessible name of the list. */
  label: string;
  places: Place[];
  value: NamedPoint | null;
  /** Replaces the icon of each place's precision. */
  icon?: IconName;
  onSelect: (place: Place) => void;
}

export function PlaceOptions({
  label,
  places,
  value,
  icon,
  onSelect,
}: PlaceOptionsProps): ReactElement {
  return (
    <Stack gap="none" role="radiogroup" aria-label={label}>
      {places.map(place => (
        <OptionRow
          key={`${place.precision}:${getPlaceKey(place)}`}
          icon={icon ?? PRECISION_ICONS[place.precision]}
          label={place.name}
          description={formatPlaceContext(place)}
          selected={isSamePlace(place, value)}
          onPress={() => onSelect(place)}
        />
      ))}
    </Stack>
  );
}
