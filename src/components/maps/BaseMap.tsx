import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDevice } from '../../hooks/useDevice';
import { useSettings } from '../../hooks/useSettings';
import { createThemedStyles, useTheme } from '../../theme';
import type { MapViewProps } from '../../types/deviceViews';
import { Text } from '../common';

/** The device's map with the tiles and attribution from the settings. It fills its parent. */
export function BaseMap({
  markers,
  ...mapProps
}: Omit<MapViewProps, 'tileUrlTemplate'>): ReactElement | null {
  const styles = useStyles();
  const { MapView } = useDevice();
  const { mapTiles } = useSettings();
  const { isDark } = useTheme();
  if (!MapView) return null;

  // A marker's colours depend on the theme, and Android redraws a marker only for a new key.
  const themedMarkers = markers.map(marker => ({ ...marker, key: `${marker.key}:${isDark}` }));

  return (
    <>
      <MapView
        {...mapProps}
        markers={themedMarkers}
        tileUrlTemplate={mapTiles?.urlTemplate ?? null}
      />
      {mapTiles && (
        <View style={styles.attribution}>
          <Text variant="caption" color="inkMuted">
            {mapTiles.attribution}
          </Text>
        </View>
      )}
    </>
  );
}

// The platform's own logo and legal link are in the bottom-left corner.
const useStyles = createThemedStyles(({ palette, radii, spacing }) => ({
  attribution: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    maxWidth: '75%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderTopLeftRadius: radii.small,
    backgroundColor: palette.surface,
    pointerEvents: 'none',
  },
}));
