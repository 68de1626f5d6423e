import type { ReactElement, ReactNode } from 'react';
import { Stack } from '../../../components/common';
import { createThemedStyles } from '../../../theme';

interface GroupedListItemProps {
  index: number;
  itemCount: number;
  children: ReactNode;
}

/** Draws the items of a virtualised list as the rows of one card. */
export function GroupedListItem({
  index,
  itemCount,
  children,
}: GroupedListItemProps): ReactElement {
  const styles = useStyles();
  const isLast = index === itemCount - 1;
  return (
    <Stack style={[styles.item, index === 0 && styles.first, isLast && styles.last]}>
      {children}
    </Stack>
  );
}

const useStyles = createThemedStyles(({ palette, radii, spacing }) => ({
  item: {
    padding: spacing.md,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: palette.hairline,
    backgroundColor: palette.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
}));
