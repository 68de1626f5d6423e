import { MAX_PLACE_QUERY_LENGTH, type NamedPoint, type Place } from '@unfurl/contract';
import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, type TextInput } from 'react-native';
import { usePlaceSearch } from '../../hooks/data/usePlaceSearch';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useRecentPlaces } from '../../hooks/useRecentPlaces';
import { spacing } from '../../theme';
import { Banner, SearchField, Sheet, Stack } from '../common';
import { DevicePlaceButton } from './DevicePlaceButton';
import { PlaceShortcuts } from './PlaceShortcuts';
import { PlaceSuggestions } from './PlaceSuggestions';

export interface PlacePickerProps {
  value: NamedPoint | null;
  /** Receives null only from the `clearLabel` choice. */
  onChange: (place: NamedPoint | null) => void;
  /** Adds a choice that clears the value, such as "Anywhere". */
  clearLabel?: string;
  /** Offers only cities and towns. */
  townsOnly?: boolean;
}

interface PlaceSheetProps extends PlacePickerProps {
  visible: boolean;
  title?: string;
  /** Also called after each choice. */
  onClose: () => void;
}

function PlacePicker({
  value,
  onChange,
  clearLabel,
  townsOnly = false,
}: PlacePickerProps): ReactElement {
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState('');
  const isOffline = useIsOffline();
  const { recentPlaces, addRecentPlace, clearRecentPlaces } = useRecentPlaces(townsOnly);
  const search = usePlaceSearch(text, { near: value ?? recentPlaces[0], townsOnly });

  function selectPlace(place: Place): void {
    addRecentPlace(place);
    onChange(place);
  }

  const shortcuts = (
    <>
      <DevicePlaceButton
        townsOnly={townsOnly}
        onSelect={onChange}
        onFailure={() => inputRef.current?.focus()}
      />
      <PlaceShortcuts
        value={value}
        clearLabel={clearLabel}
        recentPlaces={recentPlaces}
        onChange={onChange}
        onSelectRecent={selectPlace}
        onClearRecent={clearRecentPlaces}
      />
    </>
  );

  return (
    <Stack fill gutter>
      <SearchField
        ref={inputRef}
        label={townsOnly ? 'Town or city' : 'Town or neighbourhood'}
        maxLength={MAX_PLACE_QUERY_LENGTH}
        value={text}
        onChangeText={setText}
      />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      >
        {isOffline && (
          <Banner
            icon="cloud-off-outline"
            title="You’re offline"
            message="Connect to search for a place."
          />
        )}
        {text.trim() === '' || isOffline ? (
          shortcuts
        ) : (
          <PlaceSuggestions search={search} value={value} onSelect={selectPlace} />
        )}
      </ScrollView>
    </Stack>
  );
}

/** Chooses a place from the device's position, a search or the recent places. */
export function PlaceSheet({
  visible,
  title = 'Choose a place',
  onClose,
  onChange,
  ...pickerProps
}: PlaceSheetProps): ReactElement {
  function handleChange(place: NamedPoint | null): void {
    onClose();
    onChange(place && { name: place.name, lat: place.lat, lng: place.lng });
  }

  return (
    <Sheet visible={visible} title={title} fullHeight scroll={false} onClose={onClose}>
      <PlacePicker {...pickerProps} onChange={handleChange} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.lg, paddingBottom: spacing.gutter } });
