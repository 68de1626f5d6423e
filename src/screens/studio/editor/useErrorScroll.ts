import { createContext, useRef, useState, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';
import type { EventFieldName } from '../../../utils/eventForm';
import type { EventFormApi } from './useEventForm';

type FieldViews = Map<EventFieldName, View>;

/** The view of each mounted EditorField. */
export const FieldViewsContext = createContext<FieldViews>(new Map());

interface ErrorScroll {
  scrollRef: RefObject<ScrollView | null>;
  /** For the view that contains every field. */
  contentRef: RefObject<View | null>;
  fieldViews: FieldViews;
  scrollToFirstError: () => Promise<void>;
}

function measureTop(view: View, ancestor: View): Promise<number> {
  return new Promise(resolve => view.measureLayout(ancestor, (_left, top) => resolve(top)));
}

export function useErrorScroll(form: EventFormApi): ErrorScroll {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const [fieldViews] = useState<FieldViews>(() => new Map());

  async function scrollToFirstError(): Promise<void> {
    const content = contentRef.current;
    const invalidFields = [...fieldViews].filter(([name]) => form.getFieldState(name).invalid);
    if (!content || invalidFields.length === 0) return;
    const offsets = await Promise.all(invalidFields.map(([, view]) => measureTop(view, content)));
    scrollRef.current?.scrollTo({ y: Math.min(...offsets) });
  }

  return { scrollRef, contentRef, fieldViews, scrollToFirstError };
}
