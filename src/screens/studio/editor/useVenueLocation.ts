import type { GeoPoint, Place, VenueDefaults } from '@unfurl/contract';
import { useWatch } from 'react-hook-form';
import { useAddressMatch, useVenueDefaults, useVenues } from '../../../hooks/data/useEditorOptions';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useCurrentUser } from '../../../hooks/useSession';
import { useEventFormContext } from './useEventForm';

export type VenueStatus =
  'empty' | 'pinned' | 'searching' | 'exact' | 'approximate' | 'unmatched' | 'failed';

interface VenueLocation {
  status: VenueStatus;
  /** The teacher's pin, or else the address's match. */
  point: GeoPoint | null;
  match: Place | null;
}

export function usePrimaryPoint(): GeoPoint | null {
  const { teacher } = useCurrentUser();
  return teacher && { lat: teacher.primaryLat, lng: teacher.primaryLng };
}

function getMatchStatus({ precision }: Place): VenueStatus {
  return precision === 'address' ? 'exact' : 'approximate';
}

/** Geocodes the form's address as it is typed, unless the teacher has chosen the pin. */
export function useVenueLocation(): VenueLocation {
  const { control } = useEventFormContext();
  const [address, pin] = useWatch({ control, name: ['address', 'pin'] });
  const searchText = pin ? '' : address.trim();
  const debouncedText = useDebouncedValue(searchText);
  const { data, error, isFetching } = useAddressMatch(debouncedText);
  const match = pin?.place ?? data?.place ?? null;

  function getStatus(): VenueStatus {
    if (pin) return pin.place ? getMatchStatus(pin.place) : 'pinned';
    if (searchText === '') return 'empty';
    if (isFetching || searchText !== debouncedText) return 'searching';
    if (match) return getMatchStatus(match);
    return error ? 'failed' : 'unmatched';
  }

  return { status: getStatus(), point: pin ?? match, match };
}

/** What the teacher last used at the venue, or else what is usual there or in their own city. */
export function useSuggestedDefaults(): VenueDefaults | undefined {
  const { control } = useEventFormContext();
  const mode = useWatch({ control, name: 'mode' });
  const { point } = useVenueLocation();
  const venuePoint = mode === 'in_person' ? point : null;
  const primaryPoint = usePrimaryPoint();
  const { data: localDefaults } = useVenueDefaults(venuePoint ?? primaryPoint);
  const { data: venues } = useVenues();
  const knownVenue = venues?.find(
    ({ lat, lng }) => lat === venuePoint?.lat && lng === venuePoint.lng,
  );
  return knownVenue ?? localDefaults;
}
