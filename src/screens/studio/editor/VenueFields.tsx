import type { ReactElement } from 'react';
import { ListGroup, SwitchRow } from '../../../components/common';
import { AddressField } from './AddressField';
import { EditorField, EditorTextField } from './EditorField';
import { RecentVenues } from './RecentVenues';
import { VenueMap } from './VenueMap';

export function VenueFields({ isLocked }: { isLocked: boolean }): ReactElement {
  return (
    <>
      {!isLocked && <RecentVenues />}
      <EditorTextField
        name="venueName"
        label="Venue name"
        placeholder="A studio, a park or “My home”"
        autoCapitalize="words"
      />
      <AddressField isLocked={isLocked} />
      {!isLocked && <VenueMap />}
      <EditorField name="addressPrivate">
        {({ value, onChange }) => (
          <ListGroup>
            <SwitchRow
              label="Keep the address private"
              description={
                value
                  ? 'Attendees get it once they book. Others see the venue’s name and area.'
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
