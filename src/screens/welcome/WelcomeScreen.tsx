import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Entrance, Page } from '../../components/common';
import type { SentCode } from '../../hooks/data/useSignIn';
import { createThemedStyles } from '../../theme';
import { BrandHeader } from './parts/BrandHeader';
import { CodeForm } from './parts/CodeForm';
import { EmailForm } from './parts/EmailForm';
import { LegalLinks } from './parts/LegalLinks';
import { useIsKeyboardVisible } from './parts/useIsKeyboardVisible';

export function WelcomeScreen(): ReactElement {
  const styles = useStyles();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [sentCode, setSentCode] = useState<SentCode | null>(null);
  const [previousEmail, setPreviousEmail] = useState('');

  function handleCodeSent(code: SentCode): void {
    setSentCode(code);
    setPreviousEmail(code.email);
  }

  return (
    <Page>
      <Entrance style={styles.content}>
        {/* On a small phone, only the card fits above the keyboard. */}
        {!isKeyboardVisible && <BrandHeader />}
        <View style={styles.card}>
          {sentCode ? (
            <CodeForm
              sentCode={sentCode}
              onCodeSent={handleCodeSent}
              onChangeEmail={() => setSentCode(null)}
            />
          ) : (
            <EmailForm initialEmail={previousEmail} onCodeSent={handleCodeSent} />
          )}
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
