import type { Place } from '@unfurl/contract';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Card, Stack } from '../../../components/common';
import { PlaceOptions } from '../../../components/places/PlaceOptions';
import { usePlaceSearch } from '../../../hooks/data/usePlaceSearch';
import {
  createSuggestionPin,
  isPinForAddress,
  selectVenueSuggestions,
} from '../../../utils/venuePins';
import { EditorTextField } from './EditorField';
import { setFieldValues, useEventFormContext } from './useEventForm';
import { usePrimaryPoint } from './useVenueLocation';

/** Suggests places for the typed address until the teacher chooses one or places the pin. */
export function AddressField({ isLocked }: { isLocked: boolean }): ReactElement {
  const form = useEventFormContext();
  const [address, pin] = useWatch({ control: form.control, name: ['address', 'pin'] });
  const { places } = usePlaceSearch(pin ? '' : address, { near: usePrimaryPoint() });
  const suggestions = selectVenueSuggestions(places);

  function removeOutdatedPin(newAddress: string): void {
    if (pin && !isPinForAddress(pin, newAddress)) setFieldValues(form, { pin: null });
  }

  function choosePlace(place: Place): void {
    const newPin = createSuggestionPin(address, place);
    setFieldValues(form, { address: newPin.address, pin: newPin });
  }

  return (
    <Stack gap="sm">
      <EditorTextField
        name="address"
        label="Address"
        placeholder="Street, number and town"
        hint={isLocked ? 'This event has started, so it can’t be moved.' : undefined}
        disabled={isLocked}
        autoCapitalize="words"
        autoCorrect={false}
        onChangeText={removeOutdatedPin}
      />
      {suggestions.length > 0 && (
        <Card variant="outlined" padding="xs">
          <PlaceOptions
            label="Address suggestions"
            places={suggestions}
            value={null}
            onSelect={choosePlace}
          />
        </Card>
      )}
    </Stack>
  );
}
