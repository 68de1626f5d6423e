import type { Place } from '@unfurl/contract';
import { isSamePlace } from '../utils/places';
import { useStoredValue } from './useStoredValue';

const MAX_RECENT_PLACES = 5;

interface RecentPlaces {
  /** Newest first. */
  recentPlaces: Place[];
  addRecentPlace: (place: Place) => void;
  clearRecentPlaces: () => void;
}

/** Towns-only pickers have a list of their own, so they never offer an address or a region. */
export function useRecentPlaces(townsOnly: boolean): RecentPlaces {
  const storageName = townsOnly ? 'recentTowns' : 'recentPlaces';
  const [recentPlaces, setRecentPlaces] = useStoredValue<Place[]>(storageName, []);

  function addRecentPlace(place: Place): void {
    const otherPlaces = recentPlaces.filter(recentPlace => !isSamePlace(recentPlace, place));
    setRecentPlaces([place, ...otherPlaces].slice(0, MAX_RECENT_PLACES));
  }

  return { recentPlaces, addRecentPlace, clearRecentPlaces: () => setRecentPlaces([]) };
}
