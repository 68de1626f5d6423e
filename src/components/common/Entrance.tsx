import { useState, type ReactElement, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';

const STAGGER_MS = 40;
const ANIMATED_ROW_COUNT = 6;

const FADE_AND_RISE: CSSAnimationProperties = {
  animationName: { from: { opacity: 0, transform: [{ translateY: 16 }] } },
  animationDuration: 320,
  animationFillMode: 'backwards',
  animationTimingFunction: 'ease-out',
};

interface EntranceProps {
  /** The row's index in a list. The first six rows are staggered, and later ones do not animate. */
  index?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Entrance({ index = 0, style, children }: EntranceProps): ReactElement {
  // FlashList recycles rows, so only the index at mount decides the animation.
  const [initialIndex] = useState(index);
  const isAnimated = !useReducedMotion() && initialIndex < ANIMATED_ROW_COUNT;
  return (
    <Animated.View
      style={[style, isAnimated && { ...FADE_AND_RISE, animationDelay: initialIndex * STAGGER_MS }]}
    >
      {children}
    </Animated.View>
  );
}
