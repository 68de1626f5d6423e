import type { NamedPoint } from '@unfurl/contract';
import type { ReactElement } from 'react';
import { useDevicePlace, type DevicePlaceFailure } from '../../hooks/data/useDevicePlace';
import { useDevice } from '../../hooks/useDevice';
import { Banner, Button, Stack } from '../common';

const FAILURE_TITLES: Record<DevicePlaceFailure, string> = {
  denied: 'Location is off for Unfurl',
  unavailable: 'We couldn’t find your location',
  townUnknown: 'We couldn’t find your town',
};

interface DevicePlaceButtonProps {
  townsOnly: boolean;
  onSelect: (place: NamedPoint) => void;
  onFailure: () => void;
}

export function DevicePlaceButton({
  townsOnly,
  onSelect,
  onFailure,
}: DevicePlaceButtonProps): ReactElement {
  const { links } = useDevice();
  const { mutate, data, isPending } = useDevicePlace(townsOnly);
  const settingsAction = { label: 'Open settings', onPress: () => void links.openSystemSettings() };

  function handlePress(): void {
    // This callback is dropped on unmount, so a late position cannot replace a typed place.
    mutate(undefined, {
      onSuccess: result => (result.status === 'found' ? onSelect(result.place) : onFailure()),
    });
  }

  return (
    <Stack>
      <Button
        variant="outline"
        icon="crosshairs-gps"
        label="Use my location"
        busy={isPending}
        onPress={handlePress}
      />
      {data && data.status !== 'found' && (
        <Banner
          icon="map-marker-off-outline"
          title={FAILURE_TITLES[data.status]}
          message="Type a place above instead."
          action={data.status === 'denied' ? settingsAction : undefined}
        />
      )}
    </Stack>
  );
}
