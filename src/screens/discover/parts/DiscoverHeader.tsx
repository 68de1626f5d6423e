import { MAX_SEARCH_TEXT_LENGTH } from '@unfurl/contract';
import type { ReactElement, ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button, IconButton, Row, SearchField, Stack, TabHeader } from '../../../components/common';
import { useIsMapAvailable } from '../../../components/maps/useIsMapAvailable';
import { spacing } from '../../../theme';
import type { DiscoverView } from './discoverView';

interface DiscoverHeaderProps {
  view: DiscoverView;
  text: string;
  onTextChange: (text: string) => void;
  onFocus: () => void;
  onSubmit: () => void;
  onViewChange: (view: DiscoverView) => void;
  onEndSearch: () => void;
  /** Rendered below the search field. */
  children: ReactNode;
}

/** The title is hidden during a search, which leaves its height to the results. */
export function DiscoverHeader({
  view,
  text,
  onTextChange,
  onFocus,
  onSubmit,
  onViewChange,
  onEndSearch,
  children,
}: DiscoverHeaderProps): ReactElement {
  const isMapAvailable = useIsMapAvailable();
  const isSearching = view !== 'browse';
  const isMapVisible = view === 'map';

  function toggleMap(): void {
    Keyboard.dismiss();
    onViewChange(isMapVisible ? 'events' : 'map');
  }

  return (
    <>
      {!isSearching && (
        <TabHeader
          title="Discover"
          actions={
            isMapAvailable && (
              <Button
                icon="map-outline"
                label="Map"
                aria-label="Show map"
                variant="secondary"
                compact
                onPress={toggleMap}
              />
            )
          }
        />
      )}
      <Stack gutter gap="sm" style={[styles.controls, isSearching && styles.topmost]}>
        <Row>
          {isSearching && (
            <View style={styles.backButton}>
              <IconButton icon="arrow-left" label="End search" onPress={onEndSearch} />
            </View>
          )}
          <Stack fill>
            <SearchField
              label="Search teachers and events"
              placeholder={isSearching ? 'Teacher or event' : 'Search teachers and events'}
              maxLength={MAX_SEARCH_TEXT_LENGTH}
              value={text}
              onChangeText={onTextChange}
              onFocusChange={isFocused => isFocused && onFocus()}
              onSubmitEditing={onSubmit}
            />
          </Stack>
          {isSearching && isMapAvailable && (
            <IconButton
              icon={isMapVisible ? 'format-list-bulleted' : 'map-outline'}
              label={isMapVisible ? 'Show list' : 'Show map'}
              variant="tinted"
              onPress={toggleMap}
            />
          )}
        </Row>
        {children}
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingBottom: spacing.sm },
  topmost: { paddingTop: spacing.md },
  // Aligns the icon, rather than its touch target, with the page gutter.
  backButton: { marginLeft: -spacing.md, marginRight: -spacing.xs },
});
