import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import type { MapViewProps } from '../../../src/types/deviceViews';

/** Loads Leaflet with the first map. `React.lazy` would crash the screen in airplane mode. */
export function MapView(props: MapViewProps): ReactElement | null {
  const [module, setModule] = useState<{ LeafletMap: ComponentType<MapViewProps> } | null>(null);

  useEffect(() => {
    import('./map/LeafletMap').then(setModule, () => setModule(null));
  }, []);

  return module && <module.LeafletMap {...props} />;
}
