import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { createThemedStyles } from '../../theme';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

interface SwitchIndicatorProps {
  checked: boolean;
  disabled?: boolean;
}

/** Draws a switch's state. The enclosing control handles the press and has the switch role. */
export function SwitchIndicator({ checked, disabled }: SwitchIndicatorProps): ReactElement {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  return (
    <View style={[styles.track, checked && !disabled && styles.checked]}>
      <Animated.View
        style={[
          styles.thumb,
          {
            transform: [{ translateX: checked ? THUMB_TRAVEL : 0 }],
            transitionProperty: 'transform',
            transitionDuration: isMotionReduced ? 0 : 150,
          },
        ]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ palette, radii }) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.pill,
    backgroundColor: palette.outline,
  },
  checked: { backgroundColor: palette.brand },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: palette.onFill,
  },
}));
