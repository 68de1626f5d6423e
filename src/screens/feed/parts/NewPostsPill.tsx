import type { ReactElement } from 'react';
import { Entrance, Icon, Text, Touchable } from '../../../components/common';
import { createThemedStyles } from '../../../theme';

export function NewPostsPill({ onPress }: { onPress: () => void }): ReactElement {
  const styles = useStyles();
  return (
    <Entrance style={styles.anchor}>
      <Touchable onPress={onPress} style={styles.pill}>
        <Icon name="arrow-up" color="onFill" />
        <Text variant="detailStrong" color="onFill">
          New posts
        </Text>
      </Touchable>
    </Entrance>
  );
}

const useStyles = createThemedStyles(({ palette, radii, shadows, sizes, spacing }) => ({
  anchor: { position: 'absolute', top: spacing.xs, alignSelf: 'center', zIndex: 1 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.lg,
    paddingRight: spacing.gutter,
    borderRadius: radii.pill,
    backgroundColor: palette.brand,
    ...shadows.glow,
  },
}));
