import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

const LEADING_BUTTONS = {
  back: { icon: 'arrow-left', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
} as const;

interface TopBarProps {
  title?: string;
  subtitle?: string;
  leading?: keyof typeof LEADING_BUTTONS;
  actions?: ReactNode;
}

export function TopBar({ title, subtitle, leading = 'back', actions }: TopBarProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        <IconButton {...LEADING_BUTTONS[leading]} onPress={navigation.goBack} />
      </View>
      <View style={styles.titles}>
        {title ? (
          <Text role="heading" variant="heading" align="center" numberOfLines={1}>
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="detail" color="inkMuted" align="center" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View style={styles.side}>{actions}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ palette, sizes, spacing }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.listRow,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: palette.hairline,
  },
  side: { flexDirection: 'row', alignItems: 'center', minWidth: sizes.touchTarget },
  titles: { flex: 1 },
}));
