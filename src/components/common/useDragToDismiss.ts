import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const DISMISS_DISTANCE = 100;
const DISMISS_VELOCITY = 800;
/** Longer than the exit animation, so the view returns only when `onDismiss` left it open. */
const RESET_DELAY_MS = 400;

interface DragToDismiss {
  gesture: PanGesture;
  dragStyle: AnimatedStyle<ViewStyle>;
}

export function useDragToDismiss(onDismiss: () => void): DragToDismiss {
  const offset = useSharedValue(0);
  const gesture = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate(event => {
      offset.set(Math.max(0, event.translationY));
    })
    .onEnd(event => {
      const isDismissed =
        event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY;
      if (isDismissed) scheduleOnRN(onDismiss);
      offset.set(withDelay(isDismissed ? RESET_DELAY_MS : 0, withTiming(0)));
    });
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return { gesture, dragStyle };
}
