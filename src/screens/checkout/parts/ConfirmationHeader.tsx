import type { ReactElement } from 'react';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';
import { IconDisc, Stack, Text } from '../../../components/common';
import { createThemedStyles } from '../../../theme';

const SCALE_IN: CSSAnimationProperties = {
  animationName: {
    from: { opacity: 0, transform: [{ scale: 0.3 }] },
    '65%': { opacity: 1, transform: [{ scale: 1.1 }] },
    to: { opacity: 1, transform: [{ scale: 1 }] },
  },
  animationDuration: 480,
  animationFillMode: 'backwards',
  animationTimingFunction: 'ease-out',
};

// The delays let the screen transition finish first.
const HALO_ANIMATION: CSSAnimationProperties = { ...SCALE_IN, animationDelay: 150 };
const TICK_ANIMATION: CSSAnimationProperties = { ...SCALE_IN, animationDelay: 300 };

export function ConfirmationHeader(): ReactElement {
  const styles = useStyles();
  const isAnimated = !useReducedMotion();
  return (
    <Stack align="center">
      <Animated.View style={[styles.halo, isAnimated && HALO_ANIMATION]}>
        <Animated.View style={isAnimated && TICK_ANIMATION}>
          <IconDisc icon="check-bold" size={72} solid />
        </Animated.View>
      </Animated.View>
      <Text role="heading" variant="headline" color="brand" align="center">
        You’re booked
      </Text>
    </Stack>
  );
}

const useStyles = createThemedStyles(({ palette, radii, spacing }) => ({
  halo: { padding: spacing.md, borderRadius: radii.pill, backgroundColor: palette.brandWash },
}));
