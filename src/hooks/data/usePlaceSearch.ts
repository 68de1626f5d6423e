import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { GeoPoint, Place } from '@unfurl/contract';
import { fetchPlaces } from '../../services/places';
import { useApi } from '../useApi';
import { useDebouncedValue } from '../useDebouncedValue';
import { queryKeys } from './queryKeys';

const SUGGESTION_LIMIT = 8;

export interface PlaceSearchOptions {
  /** Places close to this point rank higher. */
  near?: GeoPoint | null;
  /** Lists only cities and towns. */
  townsOnly?: boolean;
}

export interface PlaceSearch {
  /** Best match first. While `isSearching`, these are the matches of the previous text. */
  places: Place[];
  isSearching: boolean;
  error: Error | null;
  retry: () => void;
}

/** Suggests places and addresses for `text` as it is typed. Blank text sends no request. */
export function usePlaceSearch(
  text: string,
  { near, townsOnly = false }: PlaceSearchOptions = {},
): PlaceSearch {
  const api = useApi();
  const trimmedText = text.trim();
  const q = useDebouncedValue(trimmedText);
  const query = { q, lat: near?.lat, lng: near?.lng, townsOnly, limit: SUGGESTION_LIMIT };
  // Each text has its own cache entry, so a slow response cannot replace a newer one.
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: [...queryKeys.places, query],
    queryFn: ({ signal }) => (q === '' ? [] : fetchPlaces(api, query, signal)),
    placeholderData: keepPreviousData,
  });

  const hasText = trimmedText !== '';
  const isSearching = hasText && (isFetching || q !== trimmedText);
  return {
    places: hasText && data ? data : [],
    isSearching,
    error: hasText && !isSearching ? error : null,
    retry: () => void refetch(),
  };
}
