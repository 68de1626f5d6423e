import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Entrance, Page } from '../../components/common';
import { createThemedStyles } from '../../theme';
import { BrandHeader } from './parts/BrandHeader';
import { LegalLinks } from './parts/LegalLinks';
import { SignInSteps } from './parts/SignInSteps';
import { useIsKeyboardVisible } from './parts/useIsKeyboardVisible';

export function WelcomeScreen(): ReactElement {
  const styles = useStyles();
  const isKeyboardVisible = useIsKeyboardVisible();

  return (
    <Page>
      <Entrance style={styles.content}>
        {/* On a small phone, only the card fits above the keyboard. */}
        {!isKeyboardVisible && <BrandHeader />}
        <View style={styles.card}>
          <SignInSteps />
        </View>
        <LegalLinks />
      </Entrance>
    </Page>
  );
}

const useStyles = createThemedStyles(({ palette, radii, shadows, spacing }) => ({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl },
  card: {
    ...shadows.raised,
    gap: spacing.gutter,
    padding: spacing.xl,
    borderRadius: radii.panel,
    backgroundColor: palette.surface,
  },
}));
