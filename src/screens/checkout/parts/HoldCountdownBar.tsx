import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Row, Text } from '../../../components/common';
import { spacing, useTheme } from '../../../theme';
import { formatCountdown } from '../../../utils/times';

const WARNING_MINUTES = 2;

interface HoldCountdownBarProps {
  holdExpiresAt: string;
  now: Date;
}

export function HoldCountdownBar({ holdExpiresAt, now }: HoldCountdownBarProps): ReactElement {
  const tone = differenceInMinutes(holdExpiresAt, now) < WARNING_MINUTES ? 'caution' : 'brand';
  const backgroundColor = useTheme().tones[tone].wash;
  return (
    <Row accessible role="timer" gutter justify="center" style={[styles.bar, { backgroundColor }]}>
      <Icon name="timer-outline" size="fact" color={tone} />
      <Text variant="detailStrong" color={tone} style={styles.text}>
        Your place is held · {formatCountdown(holdExpiresAt, now)} left
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingVertical: spacing.sm },
  text: { fontVariant: ['tabular-nums'] },
});
