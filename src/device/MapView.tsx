import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import NativeMapView, { Marker, UrlTile, type Details } from 'react-native-maps';
import type { MapMarker, MapViewProps } from '../types/deviceViews';
import { toGeoBounds, toGeoPoint, toRegion } from './mapRegion';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

// `tracksViewChanges` keeps its default: the library stops redrawing a marker once its layout is
// stable, whereas `false` can capture the Android bitmap before `content` is drawn.
function CustomMarker({ marker }: { marker: MapMarker }): ReactElement {
  return (
    <Marker
      coordinate={{ latitude: marker.lat, longitude: marker.lng }}
      anchor={CENTER_ANCHOR}
      accessibilityLabel={marker.accessibilityLabel}
      stopPropagation
      onPress={() => marker.onPress?.()}
    >
      {/* Android sizes the bitmap from the first native child, so it must not be flattened. */}
      <View collapsable={false}>{marker.content}</View>
    </Marker>
  );
}

export function MapView({
  bounds: { north, south, east, west },
  markers,
  tileUrlTemplate,
  isInteractive,
  accessibilityLabel,
  onBoundsChange,
  onPress,
}: MapViewProps): ReactElement {
  const region = useMemo(() => toRegion({ north, south, east, west }), [north, south, east, west]);
  const mapRef = useRef<NativeMapView>(null);
  const fittedRegionRef = useRef(region);
  const wasTouchedSinceFitRef = useRef(false);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isReady || fittedRegionRef.current === region) return;
    fittedRegionRef.current = region;
    wasTouchedSinceFitRef.current = false;
    mapRef.current?.animateToRegion(region);
  }, [isReady, region]);

  async function reportBounds(details: Details): Promise<void> {
    if (!onBoundsChange || !mapRef.current) return;
    // Apple Maps does not report `isGesture`.
    const isGesture =
      Platform.OS === 'ios' ? wasTouchedSinceFitRef.current : details.isGesture === true;
    onBoundsChange(toGeoBounds(await mapRef.current.getMapBoundaries()), { isGesture });
  }

  function handleMapReady(): void {
    setIsReady(true);
    void reportBounds({ isGesture: false });
  }

  function handleTouchStart(): void {
    wasTouchedSinceFitRef.current = true;
  }

  // iOS has no "none" map type and hides its base map with `shouldReplaceMapContent`.
  const mapType = Platform.OS === 'android' && tileUrlTemplate !== null ? 'none' : 'standard';

  return (
    <View
      style={StyleSheet.absoluteFill}
      pointerEvents={isInteractive ? 'auto' : 'none'}
      onTouchStart={handleTouchStart}
    >
      <NativeMapView
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        accessibilityLabel={accessibilityLabel}
        initialRegion={region}
        mapType={mapType}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={handleMapReady}
        onRegionChangeComplete={(_region, details) => void reportBounds(details)}
        onPress={({ nativeEvent }) => {
          if (nativeEvent.action !== 'marker-press') onPress?.(toGeoPoint(nativeEvent.coordinate));
        }}
      >
        {tileUrlTemplate !== null && (
          <UrlTile urlTemplate={tileUrlTemplate} shouldReplaceMapContent />
        )}
        {markers.map(marker => (
          <CustomMarker key={marker.key} marker={marker} />
        ))}
      </NativeMapView>
    </View>
  );
}
