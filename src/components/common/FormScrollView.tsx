import { createContext, useRef, type ReactElement, type RefObject } from 'react';
import { ScrollView, type LayoutChangeEvent, type ScrollViewProps, type View } from 'react-native';
import { spacing } from '../../theme';

/** Leaves room for one line of hint or error below the field. */
const FIELD_MARGIN = spacing.xxxl;

/** A text field stores its view here while it has the focus. */
export const FocusedFieldContext = createContext<RefObject<View | null>>({ current: null });

interface FormScrollViewProps extends Omit<ScrollViewProps, 'onLayout' | 'onScroll'> {
  ref?: RefObject<ScrollView | null>;
}

/**
 * Keeps the focused field visible when the keyboard makes this view shorter. iOS does not scroll to
 * a multiline input by itself, and does not know about a footer above the keyboard.
 */
export function FormScrollView({ ref, children, ...props }: FormScrollViewProps): ReactElement {
  const ownRef = useRef<ScrollView>(null);
  const scrollRef = ref ?? ownRef;
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<View>(null);
  const offsetRef = useRef(0);

  function revealFocusedField(event: LayoutChangeEvent): void {
    if (!focusedFieldRef.current || !contentRef.current) return;
    const viewportHeight = event.nativeEvent.layout.height;
    focusedFieldRef.current.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const minOffset = Math.min(top, top + height + FIELD_MARGIN - viewportHeight);
      if (offsetRef.current < minOffset) scrollRef.current?.scrollTo({ y: minOffset });
    });
  }

  return (
    <ScrollView
      {...props}
      ref={scrollRef}
      // React Native's type for this prop omits the null that every ref starts with.
      innerViewRef={contentRef as RefObject<View>}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={event => {
        offsetRef.current = event.nativeEvent.contentOffset.y;
      }}
      onLayout={revealFocusedField}
    >
      <FocusedFieldContext value={focusedFieldRef}>{children}</FocusedFieldContext>
    </ScrollView>
  );
}
