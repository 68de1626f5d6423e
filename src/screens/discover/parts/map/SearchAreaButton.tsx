import { useMutation } from '@tanstack/react-query';
import type { GeoBounds } from '@unfurl/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../../components/common';
import { useApi } from '../../../../hooks/useApi';
import type { HttpClient } from '../../../../services/httpClient';
import { fetchNearestTown } from '../../../../services/places';
import { createThemedStyles } from '../../../../theme';
import type { FilterChanges } from '../../search/filters';
import { findCoveringCircle } from '../../search/mapViewport';

interface SearchAreaButtonProps {
  viewport: GeoBounds;
  onSearch: (changes: FilterChanges) => void;
}

/** A viewport that exceeds the largest radius becomes a search anywhere. */
async function resolveAreaFilters(api: HttpClient, viewport: GeoBounds): Promise<FilterChanges> {
  const circle = findCoveringCircle(viewport);
  if (!circle) return { place: null };
  // A point without a name is still a valid search centre.
  const town = await fetchNearestTown(api, circle.center).catch(() => null);
  return { place: { ...circle.center, name: town?.name ?? 'Map area' }, radiusKm: circle.radiusKm };
}

export function SearchAreaButton({ viewport, onSearch }: SearchAreaButtonProps): ReactElement {
  const styles = useStyles();
  const api = useApi();
  const { mutate, isPending } = useMutation({
    mutationFn: () => resolveAreaFilters(api, viewport),
  });
  return (
    <View style={styles.container}>
      <Button
        icon="magnify"
        label="Search this area"
        compact
        busy={isPending}
        onPress={() => mutate(undefined, { onSuccess: onSearch })}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ radii, shadows }) => ({
  container: { ...shadows.glow, alignSelf: 'center', borderRadius: radii.control },
}));
