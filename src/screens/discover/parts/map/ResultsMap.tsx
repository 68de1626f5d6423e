import { YOGA_STYLE_LABELS, type EventPin, type GeoBounds } from '@unfurl/contract';
import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { BaseMap } from '../../../../components/maps/BaseMap';
import { MapPin } from '../../../../components/maps/MapPin';
import { useEventPins } from '../../../../hooks/data/useSearch';
import { createThemedStyles } from '../../../../theme';
import type { MapMarker } from '../../../../types/deviceViews';
import { formatCount } from '../../../../utils/numbers';
import type { FilterChanges } from '../../search/filters';
import { computePinViewport, isPinInside } from '../../search/mapViewport';
import { buildEventQuery } from '../../search/queries';
import type { SearchPartProps } from '../discoverView';
import { MapStatusBanner } from './MapStatusBanner';
import { PinEventCarousel } from './PinEventCarousel';
import { SearchAreaButton } from './SearchAreaButton';
import { useMapCamera } from './useMapCamera';

export function ResultsMap({ criteria, onChange }: SearchPartProps): ReactElement {
  const styles = useStyles();
  const camera = useMapCamera(criteria);
  const eventQuery = buildEventQuery(criteria);
  const pinsQuery = useEventPins(eventQuery, camera.viewport);
  // A selection applies only to the search in which it was made.
  const searchKey = JSON.stringify(eventQuery);
  const [selection, setSelection] = useState<{ searchKey: string; bounds: GeoBounds } | null>(null);
  const selectedBounds = selection?.searchKey === searchKey ? selection.bounds : null;

  function selectPin(pin: EventPin | null): void {
    Keyboard.dismiss();
    setSelection(pin && { searchKey, bounds: pin.bounds });
    if (pin && camera.viewport) camera.moveTo(computePinViewport(pin, camera.viewport));
  }

  function searchArea(changes: FilterChanges): void {
    camera.keepViewportFor({ ...criteria, ...changes });
    onChange(changes);
  }

  function createMarker(pin: EventPin): MapMarker {
    const isSelected = selectedBounds !== null && isPinInside(pin, selectedBounds);
    return {
      lat: pin.lat,
      lng: pin.lng,
      key: [pin.lat, pin.lng, pin.style, pin.count, isSelected].join(),
      accessibilityLabel: `${formatCount(pin.count, 'event')}, ${YOGA_STYLE_LABELS[pin.style]}`,
      content: <MapPin yogaStyle={pin.style} eventCount={pin.count} selected={isSelected} />,
      onPress: () => selectPin(pin),
    };
  }

  return (
    <View style={styles.container}>
      <BaseMap
        accessibilityLabel="Map of events"
        isInteractive
        bounds={camera.bounds}
        markers={pinsQuery.data?.map(createMarker) ?? []}
        onBoundsChange={camera.handleBoundsChange}
        onPress={() => selectPin(null)}
      />
      <View style={styles.topOverlay}>
        {camera.isMovedByUser && camera.viewport && !pinsQuery.isError ? (
          <SearchAreaButton viewport={camera.viewport} onSearch={searchArea} />
        ) : (
          <MapStatusBanner pinsQuery={pinsQuery} criteria={criteria} onChange={onChange} />
        )}
      </View>
      {selectedBounds && (
        <PinEventCarousel
          key={JSON.stringify(selectedBounds)}
          query={{ ...eventQuery, ...selectedBounds }}
          onClose={() => selectPin(null)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ palette, spacing }) => ({
  container: {
    flex: 1,
    overflow: 'hidden',
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
    backgroundColor: palette.surfaceAlt,
  },
  topOverlay: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.gutter,
    right: spacing.gutter,
    pointerEvents: 'box-none',
  },
}));
