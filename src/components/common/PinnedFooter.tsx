import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, spacing } from '../../theme';

interface PinnedFooterProps {
  bottomInset: number;
  children: ReactNode;
}

export function PinnedFooter({ bottomInset, children }: PinnedFooterProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}>{children}</View>
  );
}

const useStyles = createThemedStyles(({ palette }) => ({
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
    backgroundColor: palette.surface,
  },
}));
