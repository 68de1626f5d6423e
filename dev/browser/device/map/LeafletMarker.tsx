import { divIcon, marker, type Map } from 'leaflet';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { createPortal } from 'react-dom';
import type { MapMarker } from '../../../../src/types/deviceViews';

interface LeafletMarkerProps extends Omit<MapMarker, 'key'> {
  map: Map;
}

export function LeafletMarker({
  map,
  lat,
  lng,
  accessibilityLabel,
  content,
  onPress,
}: LeafletMarkerProps): ReactElement {
  const [container] = useState(() => document.createElement('div'));
  const handleClick = useEffectEvent(() => onPress?.());

  useEffect(() => {
    const icon = divIcon({ html: container, className: 'map-marker', iconSize: [0, 0] });
    // Leaflet does not repeat markers, so this one follows the visible copy of the world.
    function moveToVisibleWorld(): void {
      layer.setLatLng([lat, lng + 360 * Math.round((map.getCenter().lng - lng) / 360)]);
    }
    // Unlike a DOM click, Leaflet's does not fire at the end of a drag.
    const layer = marker([lat, lng], { icon, keyboard: false })
      .on('click', () => handleClick())
      .addTo(map);
    moveToVisibleWorld();
    map.on('moveend', moveToVisibleWorld);
    return () => {
      map.off('moveend', moveToVisibleWorld);
      layer.remove();
    };
  }, [map, container, lat, lng]);

  return createPortal(
    onPress ? (
      <button aria-label={accessibilityLabel}>{content}</button>
    ) : (
      <div role="img" aria-label={accessibilityLabel}>
        {content}
      </div>
    ),
    container,
  );
}
