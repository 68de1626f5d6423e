import { computeDistanceKm, type GeoBounds, type GeoPoint, type YogaStyle } from '@unfurl/contract';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme';
import { createBoundsAround } from '../../utils/geoBounds';
import { BaseMap } from './BaseMap';
import { MapPin } from './MapPin';
import { useIsMapAvailable } from './useIsMapAvailable';

const MAP_HEIGHT = 180;
const DEFAULT_VISIBLE_RADIUS_KM = 1;

/** A caller may round the coordinates that `onPointChange` gave it. */
const POINT_TOLERANCE_KM = 0.002;

interface LocationMapProps {
  point: GeoPoint;
  yogaStyle: YogaStyle;
  /** Names the pin for screen readers, such as "Fern Studio". */
  label: string;
  /** The map shows at least this distance on each side of `point`. */
  visibleRadiusKm?: number;
  /** Makes the map interactive, and receives each tapped point. */
  onPointChange?: (point: GeoPoint) => void;
}

function isSamePoint(first: GeoPoint, second: GeoPoint): boolean {
  return computeDistanceKm(first, second) < POINT_TOLERANCE_KM;
}

/** A map with one pin. It renders nothing when `useIsMapAvailable()` is false. */
export function LocationMap({
  point,
  yogaStyle,
  label,
  visibleRadiusKm = DEFAULT_VISIBLE_RADIUS_KM,
  onPointChange,
}: LocationMapProps): ReactElement | null {
  const styles = useStyles();
  const isMapAvailable = useIsMapAvailable();
  const centeredBounds = createBoundsAround(point, visibleRadiusKm);
  // The map follows a new `point`, except one that came from a tap: that keeps the user's viewport.
  const [lastTap, setLastTap] = useState<{ point: GeoPoint; bounds: GeoBounds }>();
  const bounds = lastTap && isSamePoint(lastTap.point, point) ? lastTap.bounds : centeredBounds;
  if (!isMapAvailable) return null;

  function handlePress(tappedPoint: GeoPoint): void {
    setLastTap({ point: tappedPoint, bounds });
    onPointChange?.(tappedPoint);
  }

  const marker = {
    lat: point.lat,
    lng: point.lng,
    key: yogaStyle,
    accessibilityLabel: label,
    content: <MapPin yogaStyle={yogaStyle} />,
  };

  return (
    <View style={styles.frame}>
      <BaseMap
        accessibilityLabel={`Map of ${label}`}
        bounds={bounds}
        markers={[marker]}
        isInteractive={onPointChange !== undefined}
        onPress={handlePress}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ palette, radii }) => ({
  frame: {
    height: MAP_HEIGHT,
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: palette.surfaceAlt,
  },
}));
