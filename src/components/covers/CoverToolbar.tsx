import type { ReactElement, ReactNode } from 'react';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { createThemedStyles, sizes, spacing } from '../../theme';
import { IconButton, Row, Stack, Text } from '../common';

export const TOOLBAR_HEIGHT = sizes.touchTarget + 2 * spacing.sm;

interface CoverToolbarProps {
  /** Shown once the cover has scrolled away. */
  title: string;
  isOverCover: boolean;
  renderActions: (variant: 'raised' | 'plain') => ReactNode;
}

/** Floats over a scrolling cover, and turns opaque once the cover has gone. */
export function CoverToolbar({
  title,
  isOverCover,
  renderActions,
}: CoverToolbarProps): ReactElement {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const variant = isOverCover ? 'raised' : 'plain';

  return (
    <Row style={[styles.toolbar, isOverCover ? styles.transparent : styles.opaque]}>
      <IconButton icon="arrow-left" label="Back" variant={variant} onPress={navigation.goBack} />
      <Stack fill aria-hidden>
        {!isOverCover && (
          <Text variant="bodyStrong" numberOfLines={1}>
            {title}
          </Text>
        )}
      </Stack>
      {renderActions(variant)}
    </Row>
  );
}

const useStyles = createThemedStyles(({ palette }) => ({
  toolbar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    height: TOOLBAR_HEIGHT,
    paddingHorizontal: spacing.md,
  },
  transparent: { pointerEvents: 'box-none' },
  opaque: {
    borderBottomWidth: 1,
    borderBottomColor: palette.hairline,
    backgroundColor: palette.canvas,
  },
}));
