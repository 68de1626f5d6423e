import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, Divider, Rail, Section } from '../../../../components/common';
import { spacing } from '../../../../theme';
import { useRecentSearches } from '../useRecentSearches';

interface RecentSearchListProps {
  onSelect: (text: string) => void;
}

export function RecentSearchList({ onSelect }: RecentSearchListProps): ReactElement | null {
  const { recentSearches, clearRecentSearches } = useRecentSearches();
  if (recentSearches.length === 0) return null;

  return (
    <View style={styles.container}>
      <Section
        title="Recent searches"
        gap="sm"
        action={{
          label: 'Clear',
          'aria-label': 'Clear recent searches',
          onPress: clearRecentSearches,
        }}
      >
        <Rail gap="sm">
          {recentSearches.map(text => (
            <Chip key={text} icon="history" label={text} onPress={() => onSelect(text)} />
          ))}
        </Rail>
      </Section>
      <Divider />
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.lg, paddingBottom: spacing.lg } });
