import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { createThemedStyles, type IconName } from '../../theme';
import { Banner } from './Banner';
import { Button } from './Button';
import { IconDisc } from './IconDisc';
import { Stack } from './Layout';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  /** States what confirming will do. */
  message?: string;
  icon?: IconName;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** Shows a spinner on the confirm button and blocks dismissal. */
  busy?: boolean;
  /** Disables the confirm button. */
  disabled?: boolean;
  /** Why the last attempt failed. A toast would appear behind the dialog. */
  error?: string | null;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  visible,
  title,
  message,
  icon,
  confirmLabel,
  cancelLabel = 'Not now',
  destructive,
  busy,
  disabled,
  error,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  const styles = useStyles();

  function handleClose(): void {
    if (!busy) onCancel();
  }

  return (
    <Overlay visible={visible} label={title} position="center" onClose={handleClose}>
      <View style={styles.dialog}>
        <ScrollView
          tabIndex={0}
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {icon && <IconDisc icon={icon} size={48} tone={destructive ? 'danger' : 'brand'} />}
          <Stack gap="sm">
            <Text role="heading" variant="price">
              {title}
            </Text>
            {message ? <Text color="inkMuted">{message}</Text> : null}
          </Stack>
        </ScrollView>
        <Stack gap="sm" style={styles.buttons}>
          {error ? <Banner tone="danger" message={error} /> : null}
          <Button
            label={confirmLabel}
            variant={destructive ? 'danger' : 'primary'}
            busy={busy}
            disabled={disabled}

            onPress={onConfirm}
          />
          <Button label={cancelLabel} variant="outline" disabled={busy} onPress={onCancel} />
        </Stack>
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ palette, radii, shadows, spacing }) => ({
  dialog: {
    ...shadows.raised,
    flexShrink: 1,
    width: '100%',
    maxWidth: 360,
    borderRadius: radii.panel,
    backgroundColor: palette.surface,
  },
  content: { gap: spacing.lg, padding: spacing.xl },
  buttons: { paddingHorizontal: spacing.xl, paddingBottom: spacing.xl },
}));
