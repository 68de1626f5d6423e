import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  cubicBezier,
  useReducedMotion,
  type CSSAnimationKeyframes,
  type CSSAnimationProperties,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, spacing } from '../../theme';
import { ModalQueue, ModalQueueContext } from './modalQueue';
import { useModalPresence } from './useModalPresence';

const ENTER_DURATION_MS = 300;
const EXIT_DURATION_MS = 180;
const ENTER_EASING = cubicBezier(0.2, 0.9, 0.3, 1);

type Transition = Record<'enter' | 'exit', CSSAnimationKeyframes>;

const FADE: Transition = { enter: { from: { opacity: 0 } }, exit: { to: { opacity: 0 } } };
const SLIDE: Transition = {
  enter: { from: { transform: [{ translateY: '100%' }] } },
  exit: { to: { transform: [{ translateY: '100%' }] } },
};

function getAnimation(transition: Transition, visible: boolean): CSSAnimationProperties {
  return {
    animationName: visible ? transition.enter : transition.exit,
    animationDuration: visible ? ENTER_DURATION_MS : EXIT_DURATION_MS,
    animationTimingFunction: visible ? ENTER_EASING : 'ease-in',
    animationFillMode: 'both',
  };
}

interface OverlayProps {
  visible: boolean;
  /** The dialog's accessible name. */
  label: string;
  position: 'bottom' | 'center';
  /** Called for a press on the scrim, Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  onClosed?: () => void;
  children: ReactNode;
}

/** The modal, scrim and transition behind sheets and dialogs. */
export function Overlay({
  visible,
  label,
  position,
  onClose,
  onClosed,
  children,
}: OverlayProps): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAnimated = !useReducedMotion();
  const isPresented = useModalPresence(visible, isAnimated ? EXIT_DURATION_MS : 0, onClosed);
  const [nestedQueue] = useState(() => new ModalQueue());

  // Callers often clear their data on close, so the exit animation shows the last visible content.
  const lastVisibleChildren = useRef(children);
  useEffect(() => {
    if (visible) lastVisibleChildren.current = children;
  });

  // A link or a notification tap can open another screen, which a modal must not outlive.
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    if (visible) return navigation?.addListener('blur', () => onClose());
  }, [navigation, visible, onClose]);

  if (!isPresented) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      {/* Android renders a modal in its own window, outside the app's gesture root. */}
      <GestureHandlerRootView
        onAccessibilityEscape={onClose}
        style={[styles.fill, !visible && styles.closing]}
      >
        <Animated.View style={[styles.scrim, isAnimated && getAnimation(FADE, visible)]} />
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={styles.fill}
        >
          <Animated.View
            style={[
              styles[position],
              { paddingTop: insets.top + spacing.xl },
              isAnimated && getAnimation(position === 'bottom' ? SLIDE : FADE, visible),
            ]}
          >
            <Pressable
              aria-hidden
              tabIndex={-1}
              onPress={onClose}
              style={StyleSheet.absoluteFill}
            />
            <ModalQueueContext value={nestedQueue}>
              {visible ? children : lastVisibleChildren.current}
            </ModalQueueContext>
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ palette }) => ({
  fill: { flex: 1 },
  closing: { pointerEvents: 'none' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: palette.scrim },
  bottom: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  center: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.xxxl,
  },
}));
