import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, IconDisc, Row, Stack, Text } from '../../../components/common';
import type { IconName } from '../../../theme';
import { formatCount, formatNumber } from '../../../utils/numbers';

interface CountTileProps {
  icon: IconName;
  /** In the singular. */
  noun: string;
  count: number;
  onPress: () => void;
}

export function CountTile({ icon, noun, count, onPress }: CountTileProps): ReactElement {
  return (
    <Card padding="md" aria-label={formatCount(count, noun)} onPress={onPress} style={styles.tile}>
      <Row wrap>
        <IconDisc icon={icon} size={32} />
        <Stack gap="none">
          <Text variant="price">{formatNumber(count)}</Text>
          <Text variant="caption" color="inkMuted">
            {count === 1 ? noun : `${noun}s`}
          </Text>
        </Stack>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ tile: { flex: 1 } });
