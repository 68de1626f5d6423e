import type { ReactElement, ReactNode } from 'react';
import { createThemedStyles, radii } from '../../theme';
import { Stack } from '../common';

export const COVER_OVERLAP = radii.panel;

/** The content below a cover. Its rounded top overlaps the cover's bottom edge. */
export function CoverPanel({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Stack gutter gap="xl" style={styles.panel}>
      {children}
    </Stack>
  );
}

const useStyles = createThemedStyles(({ palette, spacing }) => ({
  panel: {
    marginTop: -COVER_OVERLAP,
    paddingVertical: spacing.gutter,
    borderTopLeftRadius: COVER_OVERLAP,
    borderTopRightRadius: COVER_OVERLAP,
    backgroundColor: palette.canvas,
  },
}));
