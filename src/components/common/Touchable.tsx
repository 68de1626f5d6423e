import { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion, type CSSTransitionProperties } from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESSED_STATES = {
  control: { scale: 0.96, opacity: 0.85 },
  card: { scale: 0.98, opacity: 0.85 },
  row: { scale: 1, opacity: 0.55 },
};

const PRESS_TRANSITION: CSSTransitionProperties = {
  transitionProperty: ['transform', 'opacity'],
  transitionDuration: 100,
};

interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPressIn' | 'onPressOut'
> {
  /** The larger the surface, the less it scales while pressed. */
  feedback?: keyof typeof PRESSED_STATES;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control. It has the button role unless `role` names another. */
export function Touchable({
  feedback = 'control',
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const [isPressed, setIsPressed] = useState(false);
  const isMotionReduced = useReducedMotion();
  const pressedState = PRESSED_STATES[feedback];
  const scale = isPressed && !isMotionReduced ? pressedState.scale : 1;
  const opacity = isPressed ? pressedState.opacity : 1;
  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[style, { opacity, transform: [{ scale }] }, PRESS_TRANSITION]}
    />
  );
}
