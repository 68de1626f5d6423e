import type { GeoPoint, PagedList, Place, PlaceQuery } from '@unfurl/contract';
import type { HttpClient } from './httpClient';

export async function fetchPlaces(
  api: HttpClient,
  query: PlaceQuery,
  signal?: AbortSignal,
): Promise<Place[]> {
  const { items } = await api.get<PagedList<Place>>('/places', { query, signal });
  return items;
}

export function fetchNearestTown(api: HttpClient, { lat, lng }: GeoPoint): Promise<Place> {
  return api.get('/places/nearest', { query: { lat, lng } });
}
