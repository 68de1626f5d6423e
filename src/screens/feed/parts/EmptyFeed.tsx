import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Stack, Text } from '../../../components/common';
import { DrawnCover } from '../../../components/events/cover/DrawnCover';
import { SuggestedTeachers } from '../../../components/teachers/SuggestedTeachers';
import { useTeacherSuggestions } from '../../../hooks/data/useSearch';
import { useCurrentUser } from '../../../hooks/useSession';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { radii, spacing } from '../../../theme';

/** A new user's first screen. It is drawn in a favourite style, and offers teachers to follow. */
export function EmptyFeed(): ReactElement {
  const navigation = useStackNavigation();
  const user = useCurrentUser();
  const suggestionsQuery = useTeacherSuggestions({
    lat: user.homeLat ?? undefined,
    lng: user.homeLng ?? undefined,
  });

  return (
    <Stack gap="xl">
      <Card padding="none" gap="none">
        <View aria-hidden style={styles.cover}>
          <DrawnCover yogaStyle={user.styles[0] ?? 'hatha'} seed={user.id} />
        </View>
        <Stack gap="lg" style={styles.body}>
          <Stack gap="xs">
            <Text role="heading" variant="heading" align="center">
              Follow a teacher to fill your feed
            </Text>
            <Text variant="detail" color="inkMuted" align="center">
              Their events and messages will appear here.
            </Text>
          </Stack>
          <Button
            label="Discover teachers"
            icon="compass-outline"
            onPress={() => navigation.navigate('Tabs', { screen: 'Discover' })}
          />
        </Stack>
      </Card>
      <SuggestedTeachers query={suggestionsQuery} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  cover: {
    height: 180,
    overflow: 'hidden',
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  body: { padding: spacing.gutter },
});
