import type { NamedPoint, Place } from '@unfurl/contract';
import type { ReactElement } from 'react';
import { isSamePlace } from '../../utils/places';
import { OptionRow, Section, Stack } from '../common';
import { PlaceOptions } from './PlaceOptions';

interface PlaceShortcutsProps {
  value: NamedPoint | null;
  clearLabel?: string;
  recentPlaces: Place[];
  onChange: (place: NamedPoint | null) => void;
  onSelectRecent: (place: Place) => void;
  onClearRecent: () => void;
}

/** The choices that need no search: no place, the current place and the recent ones. */
export function PlaceShortcuts({
  value,
  clearLabel,
  recentPlaces,
  onChange,
  onSelectRecent,
  onClearRecent,
}: PlaceShortcutsProps): ReactElement {
  const unlistedValue = recentPlaces.some(place => isSamePlace(place, value)) ? null : value;
  return (
    <>
      {clearLabel || unlistedValue ? (
        <Stack gap="none" role="radiogroup">
          {clearLabel ? (
            <OptionRow
              icon="earth"
              label={clearLabel}
              selected={value === null}
              onPress={() => onChange(null)}
            />
          ) : null}
          {unlistedValue && (
            <OptionRow
              icon="map-marker-outline"
              label={unlistedValue.name}
              selected
              onPress={() => onChange(unlistedValue)}
            />
          )}
        </Stack>
      ) : null}
      {recentPlaces.length > 0 && (
        <Section
          title="Recent"
          gap="sm"
          action={{ label: 'Clear', 'aria-label': 'Clear recent places', onPress: onClearRecent }}
        >
          <PlaceOptions
            label="Recent places"
            icon="history"
            places={recentPlaces}
            value={value}
            onSelect={onSelectRecent}
          />
        </Section>
      )}
    </>
  );
}
