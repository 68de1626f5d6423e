import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { createThemedStyles, sizes, spacing, type IconName, type Tone } from '../../theme';
import { IconDisc } from './IconDisc';
import { Stack } from './Layout';
import { Text } from './Text';
import { TONE_ICONS } from './toneIcons';
import { Touchable } from './Touchable';

interface ToastContent {
  message: string;
  title?: string;
  /** `brand` reports success and is the default; `danger` reports a failure. */
  tone?: Tone;
  icon?: IconName;
  onPress?: () => void;
}

function ToastCard({ isVisible, props }: ToastConfigParams<ToastContent>): ReactElement | null {
  const styles = useStyles();
  if (!isVisible) return null;

  const { message, title, tone = 'brand', icon = TONE_ICONS[tone], onPress } = props;
  const content = (
    <View role="status" style={styles.card}>
      <IconDisc icon={icon} size={32} tone={tone} />
      <Stack fill gap="none">
        {title ? (
          <Text variant="detailStrong" color="canvas" numberOfLines={1}>
            {title}
          </Text>
        ) : null}
        <Text variant={title ? 'detail' : 'detailMedium'} color="canvas" numberOfLines={4}>
          {message}
        </Text>
      </Stack>
    </View>
  );
  if (!onPress) return <View style={styles.container}>{content}</View>;
  return (
    <Touchable
      feedback="card"
      style={styles.container}
      onPress={() => {
        Toast.hide();
        onPress();
      }}
    >
      {content}
    </Touchable>
  );
}

// `success` is the library's default type; ToastCard renders every tone.
const TOAST_CONFIG: ToastConfig = { success: params => <ToastCard {...params} /> };

export function showToast(message: string, options: Omit<ToastContent, 'message'> = {}): void {
  Toast.show({ props: { message, ...options } });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Render once, after the navigator. Toasts appear below the top bar, clear of its buttons. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + sizes.listRow + spacing.sm} />;
}

const useStyles = createThemedStyles(({ palette, radii, shadows }) => ({
  container: { width: '92%', maxWidth: 420 },
  card: {
    ...shadows.raised,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: palette.ink,
  },
}));
