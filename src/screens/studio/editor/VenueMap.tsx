import type { GeoPoint } from '@unfurl/contract';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Banner, FactRow, Stack } from '../../../components/common';
import { LocationMap } from '../../../components/maps/LocationMap';
import { useIsMapAvailable } from '../../../components/maps/useIsMapAvailable';
import { formatPlaceContext } from '../../../utils/places';
import { joinParts } from '../../../utils/text';
import { setFieldValues, useEventFormContext } from './useEventForm';
import { usePrimaryPoint, useVenueLocation, type VenueStatus } from './useVenueLocation';

interface VenueNoticeProps {
  status: Exclude<VenueStatus, 'empty'>;
  matchName: string;
}

function VenueNotice({ status, matchName }: VenueNoticeProps): ReactElement {
  const hasMap = useIsMapAvailable();
  switch (status) {
    case 'searching':
      return <FactRow icon="magnify" text="Looking for this address…" />;
    case 'pinned':
    case 'exact': {
      const result = status === 'exact' ? 'Address found.' : 'Pin placed.';
      return (
        <FactRow
          icon="check-circle-outline"
          text={joinParts([result, hasMap && 'Tap the map to adjust it.'], ' ')}
        />
      );
    }
    case 'approximate':
      return (
        <Banner
          tone="caution"
          icon="map-marker-question-outline"
          title={hasMap ? 'Place the pin' : 'Approximate location'}
          message={`We found ${matchName}, but not the building. ${hasMap ? 'Tap the map to mark the door.' : 'You can still publish: students get the address as you typed it.'}`}
        />
      );
    case 'unmatched':
      return (
        <Banner
          tone="caution"
          icon="map-marker-question-outline"
          title="Address not found"
          message={hasMap ? 'Add its town, or tap the map to place the pin.' : 'Add its town.'}
        />
      );
    case 'failed':
      return (
        <FactRow
          icon="cloud-alert-outline"
          text="We couldn’t look this address up. We try again when you save."
        />
      );
  }
}

export function VenueMap(): ReactElement | null {
  const form = useEventFormContext();
  const styles = useWatch({ control: form.control, name: 'styles' });
  const { status, point, match } = useVenueLocation();
  const primaryPoint = usePrimaryPoint();
  const mapPoint = point ?? primaryPoint;
  if (status === 'empty') return null;

  function placePin({ lat, lng }: GeoPoint): void {
    setFieldValues(form, { pin: { lat, lng, address: form.getValues('address') } });
    form.clearErrors('address');
  }

  return (
    <Stack gap="sm">
      {mapPoint && (
        <LocationMap
          point={mapPoint}
          yogaStyle={styles[0] ?? 'other'}
          label="the venue"
          onPointChange={placePin}
        />
      )}
      <VenueNotice
        status={status}
        matchName={match ? `${match.name}, ${formatPlaceContext(match)}` : ''}
      />
    </Stack>
  );
}
