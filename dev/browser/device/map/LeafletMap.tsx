import type { GeoBounds } from '@unfurl/contract';
import { control, map as createMap, tileLayer, type LeafletMouseEvent, type Map } from 'leaflet';
import 'leaflet/dist/leaflet.css';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import type { MapViewProps } from '../../../../src/types/deviceViews';
import { getLongitudeSpan, wrapLongitude } from '../../../../src/utils/geoBounds';
import { LeafletMarker } from './LeafletMarker';
import './map.css';
import { addTownLabels } from './townLabels';

const MAX_ZOOM = 18;

function getVisibleBounds(map: Map): GeoBounds {
  const box = map.getBounds();
  const coversAllLongitudes = box.getEast() - box.getWest() >= 359;
  return {
    north: box.getNorth(),
    south: box.getSouth(),
    east: coversAllLongitudes ? 180 : wrapLongitude(box.getEast()),
    west: coversAllLongitudes ? -180 : wrapLongitude(box.getWest()),
  };
}

/** Without a tile server, it adds the preview server's tiles and labels. Returns the cleanup. */
function addBaseLayers(map: Map, tileUrlTemplate: string | null): () => void {
  const layer = tileUrlTemplate
    ? tileLayer(tileUrlTemplate)
    : tileLayer('/map/tiles/{z}/{x}/{y}', {
        className: 'preview-tiles',
        tileSize: 512,
        zoomOffset: -1,
        minNativeZoom: 1,
      });
  layer.addTo(map);
  const removeLabels = tileUrlTemplate ? null : addTownLabels(map);
  return () => {
    layer.remove();
    removeLabels?.();
  };
}

export function LeafletMap({
  bounds: { north, south, east, west },
  markers,
  tileUrlTemplate,
  isInteractive,
  accessibilityLabel,
  onBoundsChange,
  onPress,
}: MapViewProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<Map | null>(null);

  const handleClick = useEffectEvent(({ latlng }: LeafletMouseEvent) =>
    onPress?.({ lat: latlng.lat, lng: wrapLongitude(latlng.lng) }),
  );
  const reportBounds = useEffectEvent((movedMap: Map, isGesture: boolean) =>
    onBoundsChange?.(getVisibleBounds(movedMap), { isGesture }),
  );

  useEffect(() => {
    if (!containerRef.current) return;
    const newMap = createMap(containerRef.current, {
      center: [0, 0],
      zoom: 0,
      maxZoom: MAX_ZOOM,
      zoomSnap: 0,
      zoomControl: false,
      attributionControl: false,
      fadeAnimation: false,
      trackResize: false,
      worldCopyJump: true,
    });
    control.scale({ imperial: false, maxWidth: 130 }).addTo(newMap);
    newMap.on('click', event => handleClick(event));
    setMap(newMap);
    return () => void newMap.remove();
  }, []);

  useEffect(() => {
    if (!map) return;
    let isFitting = false;
    let wasMovedByUser = false;

    const fitViewport = (): void => {
      // Without animation, Leaflet fires `moveend` before these calls return.
      isFitting = true;
      map.invalidateSize({ animate: false });
      if (!wasMovedByUser) {
        const unwrappedEast = west + getLongitudeSpan({ north, south, east, west });
        map.fitBounds(
          [
            [south, west],
            [north, unwrappedEast],
          ],
          { animate: false },
        );
      }
      isFitting = false;
      reportBounds(map, false);
    };
    const handleMoveEnd = (): void => {
      if (isFitting) return;
      wasMovedByUser = true;
      reportBounds(map, true);
    };

    fitViewport();
    map.on('moveend', handleMoveEnd);
    const resizeObserver = new ResizeObserver(fitViewport);
    resizeObserver.observe(map.getContainer());
    return () => {
      resizeObserver.disconnect();
      map.off('moveend', handleMoveEnd);
    };
  }, [map, north, south, east, west]);

  useEffect(() => (map ? addBaseLayers(map, tileUrlTemplate) : undefined), [map, tileUrlTemplate]);

  return (
    <div
      role="group"
      aria-label={accessibilityLabel}
      className="map"
      data-interactive={isInteractive}
    >
      <div ref={containerRef} />
      {map &&
        markers.map(({ key, ...marker }) => <LeafletMarker key={key} map={map} {...marker} />)}
    </div>
  );
}
