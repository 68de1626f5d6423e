import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, useTheme, type IconName, type Tone } from '../../theme';
import { Icon } from './Icon';

interface IconDiscProps {
  icon: IconName;
  size?: number;
  tone?: Tone;
  solid?: boolean;
}

export function IconDisc({ icon, size = 64, tone = 'brand', solid }: IconDiscProps): ReactElement {
  const { palette, tones } = useTheme();
  const backgroundColor = solid ? tones[tone].solid : tones[tone].wash;
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Icon
        name={icon}
        size={Math.round(size * 0.54)}
        tint={solid ? palette.onFill : tones[tone].solid}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
