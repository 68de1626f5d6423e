import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from './Layout';
import { Text } from './Text';

interface DetailRowProps {
  label: string;
  value: string;
}

export function DetailRow({ label, value }: DetailRowProps): ReactElement {
  return (
    <Row accessible gap="lg" align="flex-start">
      <Text variant="detail" color="inkMuted" style={styles.label}>
        {label}
      </Text>
      <Text variant="detailMedium" align="right" style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { maxWidth: '60%' },
  value: { flex: 1 },
});
