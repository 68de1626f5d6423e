import type { GeoBounds } from '@unfurl/contract';
import { useState } from 'react';
import { useEventPins } from '../../../../hooks/data/useSearch';
import { createBoundsAround } from '../../../../utils/geoBounds';
import type { DiscoverFilters } from '../../search/filters';
import { computeOverviewBounds, WORLD_BOUNDS } from '../../search/mapViewport';
import { buildCircleQuery, buildEventQuery, type SearchCriteria } from '../../search/queries';

interface MapCamera {
  /** The area that the map is asked to fit. */
  bounds: GeoBounds;
  /** The area that the map shows. Null until its first layout. */
  viewport: GeoBounds | null;
  isMovedByUser: boolean;
  handleBoundsChange: (viewport: GeoBounds, details: { isGesture: boolean }) => void;
  moveTo: (bounds: GeoBounds) => void;
  /** Stops the map from moving when the search changes to the place and radius of `filters`. */
  keepViewportFor: (filters: DiscoverFilters) => void;
}

/** Replaces the default bounds until the place or the radius changes. */
interface CameraOverride {
  areaKey: string;
  bounds: GeoBounds;
  isMovedByUser?: boolean;
}

function getAreaKey(filters: DiscoverFilters): string {
  return JSON.stringify(buildCircleQuery(filters));
}

/** By default the map fits the search circle, or every match when there is no place. */
export function useMapCamera(criteria: SearchCriteria): MapCamera {
  const [viewport, setViewport] = useState<GeoBounds | null>(null);
  const [override, setOverride] = useState<CameraOverride | null>(null);
  const areaKey = getAreaKey(criteria);
  if (override && override.areaKey !== areaKey) setOverride(null);

  const circleBounds = criteria.place && createBoundsAround(criteria.place, criteria.radiusKm);
  const knownBounds = override?.bounds ?? circleBounds;
  const worldPinsQuery = useEventPins(buildEventQuery(criteria), knownBounds ? null : WORLD_BOUNDS);
  const bounds = knownBounds ?? computeOverviewBounds(worldPinsQuery.data ?? []);

  return {
    bounds,
    viewport,
    isMovedByUser: override?.isMovedByUser ?? false,
    handleBoundsChange(newViewport, { isGesture }) {
      setViewport(newViewport);
      if (isGesture) setOverride({ areaKey, bounds, isMovedByUser: true });
    },
    moveTo: newBounds => setOverride({ areaKey, bounds: newBounds }),
    keepViewportFor: filters => setOverride({ areaKey: getAreaKey(filters), bounds }),
  };
}
