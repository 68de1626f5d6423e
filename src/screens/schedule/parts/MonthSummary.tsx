import type { ScheduleSummary } from '@unfurl/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, IconDisc, Row, Stack, Text } from '../../../components/common';
import { spacing } from '../../../theme';
import { formatCount } from '../../../utils/numbers';
import { formatMinutes } from '../../../utils/times';

export function MonthSummary({
  eventCount,
  minutes,
}: ScheduleSummary['attendedThisMonth']): ReactElement {
  return (
    <Card variant="tinted" style={styles.card}>
      <Row accessible gap="md">
        <IconDisc icon="meditation" size={48} solid />
        <Stack fill gap="none">
          <Text variant="heading">{formatCount(eventCount, 'class', 'classes')} this month</Text>
          <Text variant="detail">{formatMinutes(minutes)} on the mat</Text>
        </Stack>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.gutter, marginTop: spacing.sm, marginBottom: spacing.xs },
});
