import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing, type SpacingName } from '../../theme';

interface RailProps {
  gap?: SpacingName;
  children: ReactNode;
}

/** A horizontally scrolling row. It belongs inside the page gutter, and extends to the screen edges. */
export function Rail({ gap = 'md', children }: RailProps): ReactElement {
  return (
    <ScrollView
      horizontal
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.rail}
      contentContainerStyle={[styles.content, { gap: spacing[gap] }]}
    >
      {children}
    </ScrollView>
  );
}

// The vertical padding keeps card shadows inside the scroll view's clip.
const styles = StyleSheet.create({
  rail: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.gutter,
    marginTop: -spacing.xs,
    marginBottom: -spacing.sm,
  },
  content: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
