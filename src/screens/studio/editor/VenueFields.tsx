import type { ReactElement } from 'react';
import { ListGroup, SwitchRow } from '../../../components/common';
import { isPinForAddress } from '../../../utils/eventForm';
import { EditorField, EditorTextField } from './EditorField';
import { RecentVenues } from './RecentVenues';
import { setFieldValues, useEventFormContext } from './useEventForm';
import { VenueMap } from './VenueMap';

export function VenueFields({ isLocked }: { isLocked: boolean }): ReactElement {
  const form = useEventFormContext();

  function removeOutdatedPin(address: string): void {
    const pin = form.getValues('pin');
    if (pin && !isPinForAddress(pin, address)) setFieldValues(form, { pin: null });
  }

  return (
    <>
      {!isLocked && <RecentVenues />}
      <EditorTextField
        name="venueName"
        label="Venue name"
        placeholder="A studio, a park or “My home”"
        autoCapitalize="words"
      />
      <EditorTextField
        name="address"
        label="Address"
        placeholder="Street, number and town"
        hint={isLocked ? 'This event has started, so it cannot be moved.' : undefined}
        disabled={isLocked}
        autoCapitalize="words"
        autoCorrect={false}
        onChangeText={removeOutdatedPin}
      />
      {!isLocked && <VenueMap />}
      <EditorField name="addressPrivate">
        {({ value, onChange }) => (
          <ListGroup>
            <SwitchRow
              label="Keep the address for bookers"
              description={
                value
                  ? 'Everyone else sees the venue’s name and its rough area.'
                  : 'The venue is public. Turn this on if you teach at home.'
              }
              value={value}
              onChange={onChange}
            />
          </ListGroup>
        )}
      </EditorField>
    </>
  );
}
