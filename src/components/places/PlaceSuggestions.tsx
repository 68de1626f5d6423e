import type { NamedPoint, Place } from '@unfurl/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { PlaceSearch } from '../../hooks/data/usePlaceSearch';
import { getErrorMessage } from '../../services/requestError';
import { spacing } from '../../theme';
import { EmptyView, ErrorView, Row, Skeleton, SkeletonGroup, Stack } from '../common';
import { PlaceOptions } from './PlaceOptions';

interface PlaceSuggestionsProps {
  search: PlaceSearch;
  value: NamedPoint | null;
  onSelect: (place: Place) => void;
}

function SuggestionsSkeleton(): ReactElement {
  return (
    <SkeletonGroup count={4} gap="none">
      <Row gap="md" style={styles.skeletonRow}>
        <Skeleton width={20} height={20} radius="pill" />
        <Stack fill gap="sm">
          <Skeleton width="40%" height={16} />
          <Skeleton width="65%" height={12} />
        </Stack>
      </Row>
    </SkeletonGroup>
  );
}

export function PlaceSuggestions({ search, value, onSelect }: PlaceSuggestionsProps): ReactElement {
  const { places, isSearching, error, retry } = search;
  if (places.length > 0) {
    return <PlaceOptions label="Suggestions" places={places} value={value} onSelect={onSelect} />;
  }
  if (isSearching) return <SuggestionsSkeleton />;
  if (error) return <ErrorView message={getErrorMessage(error)} onRetry={retry} />;
  return (
    <EmptyView
      icon="map-search-outline"
      title="No places match"
      message="Check the spelling, or try the nearest town."
    />
  );
}

const styles = StyleSheet.create({ skeletonRow: { padding: spacing.md } });
