import { Fragment, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, View, type DimensionValue } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';
import { radii, spacing, useTheme, type SpacingName } from '../../theme';

const PULSE: CSSAnimationProperties = {
  animationName: { to: { opacity: 0.55 } },
  animationDuration: 900,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
};

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: keyof typeof radii;
}

interface SkeletonGroupProps {
  /** How many times `children` is repeated. */
  count?: number;
  gap?: SpacingName;
  horizontal?: boolean;
  children: ReactNode;
}

/** One placeholder shape. Compose shapes like the content, inside a SkeletonGroup. */
export function Skeleton({
  width = '100%',
  height = 14,
  radius = 'small',
}: SkeletonProps): ReactElement {
  const { palette } = useTheme();
  return (
    <View
      style={{ width, height, borderRadius: radii[radius], backgroundColor: palette.hairline }}
    />
  );
}

/** Pulses its skeletons together and exposes them as one "Loading" element. */
export function SkeletonGroup({
  count = 1,
  gap = 'md',
  horizontal,
  children,
}: SkeletonGroupProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[
        { gap: spacing[gap], flexDirection: horizontal ? 'row' : 'column' },
        !isMotionReduced && PULSE,
      ]}
    >
      {Array.from({ length: count }, (_, index) => (
        <Fragment key={index}>{children}</Fragment>
      ))}
    </Animated.View>
  );
}

/** For a wait with no content to imitate, such as a list's next page. */
export function Spinner(): ReactElement {
  const { palette } = useTheme();
  return (
    <ActivityIndicator aria-label="Loading" color={palette.brand} style={{ padding: spacing.lg }} />
  );
}
