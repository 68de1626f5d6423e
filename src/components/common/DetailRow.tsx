import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from './Layout';
import { Text } from './Text';

interface DetailRowProps {
  label: string;
  value: string;
  /** For the total of a summary. */
  strong?: boolean;
}

export function DetailRow({ label, value, strong }: DetailRowProps): ReactElement {
  return (
    <Row accessible gap="lg" align="flex-start">
      <Text
        variant={strong ? 'bodyStrong' : 'detail'}
        color={strong ? 'ink' : 'inkMuted'}
        style={styles.label}
      >
        {label}
      </Text>
      <Text variant={strong ? 'bodyStrong' : 'detailMedium'} align="right" style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { maxWidth: '60%' },
  value: { flex: 1 },
});
