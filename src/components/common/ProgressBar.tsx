import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  value: number;
  max?: number;
}

export function ProgressBar({ label, value, max = 1 }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  // Native accessibility values must be integers.
  const percent = Math.round(Math.min(value / max, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ palette, radii, spacing }) => ({
  track: { alignSelf: 'stretch', borderRadius: radii.pill, backgroundColor: palette.hairline },
  bar: { height: spacing.sm, borderRadius: radii.pill, backgroundColor: palette.brand },
}));
