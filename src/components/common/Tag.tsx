import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, useTheme, type ColorPair, type IconName, type Tone } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

interface TagProps {
  label: string;
  colorPair: ColorPair;
  icon?: IconName;
  solid?: boolean;
}

interface StatusPillProps extends Omit<TagProps, 'colorPair'> {
  tone?: Tone;
}

export function Tag({ label, colorPair, icon, solid }: TagProps): ReactElement {
  const { palette } = useTheme();
  const color = solid ? palette.onFill : colorPair.solid;
  return (
    // The outer row keeps the tag at its content's width inside a column.
    <View style={styles.container}>
      <View style={[styles.tag, { backgroundColor: solid ? colorPair.solid : colorPair.wash }]}>
        {icon && <Icon name={icon} size="tag" tint={color} />}
        <Text variant="captionStrong" numberOfLines={1} style={{ color }}>
          {label}
        </Text>
      </View>
    </View>
  );
}

export function StatusPill({ tone = 'brand', ...tagProps }: StatusPillProps): ReactElement {
  const { tones } = useTheme();
  return <Tag {...tagProps} colorPair={tones[tone]} />;
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', maxWidth: '100%' },
  tag: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
});
