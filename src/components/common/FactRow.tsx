import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type ColorName, type IconName } from '../../theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

interface FactRowProps {
  icon: IconName;
  text: string;
  color?: ColorName;
  numberOfLines?: number;
}

export function FactRow({
  icon,
  text,
  color = 'inkMuted',
  numberOfLines,
}: FactRowProps): ReactElement {
  return (
    <Row align="flex-start" style={styles.row}>
      <View style={styles.icon}>
        <Icon name={icon} size="fact" color={color} />
      </View>
      <Text variant="detail" color={color} numberOfLines={numberOfLines}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1 },
  icon: { paddingTop: spacing.xxs },
});
