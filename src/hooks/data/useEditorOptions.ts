import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type {
  AddressMatch,
  GeoPoint,
  TimeZoneOption,
  Venue,
  VenueDefaults,
} from '@unfurl/contract';
import {
  fetchAddressMatch,
  fetchTimeZones,
  fetchVenueDefaults,
  fetchVenues,
} from '../../services/studio';
import { useApi } from '../useApi';
import { queryKeys } from './queryKeys';

export function useVenues(): UseQueryResult<Venue[]> {
  const api = useApi();
  return useQuery({
    queryKey: [...queryKeys.studio, 'venues'],
    queryFn: ({ signal }) => fetchVenues(api, signal),
    select: page => page.items,
  });
}

/** An empty `address` sends no request. */
export function useAddressMatch(address: string): UseQueryResult<AddressMatch> {
  const api = useApi();
  return useQuery<AddressMatch>({
    queryKey: [...queryKeys.places, 'addressMatch', address],
    queryFn: ({ signal }) =>
      address === '' ? { place: null } : fetchAddressMatch(api, address, signal),
    placeholderData: keepPreviousData,
  });
}

export function useVenueDefaults(point: GeoPoint | null): UseQueryResult<VenueDefaults> {
  const api = useApi();
  const query = point && { lat: point.lat, lng: point.lng };
  return useQuery({
    queryKey: [...queryKeys.places, 'venueDefaults', query],
    queryFn: query ? ({ signal }) => fetchVenueDefaults(api, query, signal) : skipToken,
  });
}

export function useTimeZones(): UseQueryResult<TimeZoneOption[]> {
  const api = useApi();
  return useQuery({
    queryKey: [...queryKeys.places, 'timeZones'],
    queryFn: ({ signal }) => fetchTimeZones(api, signal),
    select: page => page.items,
    staleTime: Infinity,
  });
}
