import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing, useTheme, type SpacingName } from '../../theme';

interface StackProps extends ViewProps {
  gap?: SpacingName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the parent's remaining space. */
  fill?: boolean;
  /** Adds the page's side padding. */
  gutter?: boolean;
}

interface RowProps extends StackProps {
  wrap?: boolean;
}

export function Stack({
  gap = 'md',
  align,
  justify,
  fill,
  gutter,
  style,
  ...viewProps
}: StackProps): ReactElement {
  const alignment = { gap: spacing[gap], alignItems: align, justifyContent: justify };
  return (
    <View {...viewProps} style={[alignment, fill && styles.fill, gutter && styles.gutter, style]} />
  );
}

export function Row({
  gap = 'sm',
  align = 'center',
  wrap,
  style,
  ...stackProps
}: RowProps): ReactElement {
  return (
    <Stack
      {...stackProps}
      gap={gap}
      align={align}
      style={[styles.row, wrap && styles.wrap, style]}
    />
  );
}

export function Divider(): ReactElement {
  const { palette } = useTheme();
  return <View style={[styles.divider, { backgroundColor: palette.hairline }]} />;
}

/** The gap between two cards, for a list's `ItemSeparatorComponent`. */
export function CardSeparator(): ReactElement {
  return <View style={styles.cardSeparator} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1 },
  gutter: { paddingHorizontal: spacing.gutter },
  divider: { height: 1 },
  cardSeparator: { height: spacing.md },
});
