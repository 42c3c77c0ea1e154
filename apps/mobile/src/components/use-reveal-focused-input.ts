import { useEffect, useRef, type ComponentRef, type RefObject } from 'react';
import { Keyboard, TextInput, type ScrollView } from 'react-native';

/** Keeps the input's label in view. */
const LABEL_HEIGHT = 48;

/**
 * Returns the ref for a form's ScrollView, which then scrolls to its focused input when the
 * keyboard opens. On a small phone, or with large text, the keyboard would otherwise cover it.
 */
export function useRevealFocusedInput(): RefObject<ComponentRef<typeof ScrollView> | null> {
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const content = scrollRef.current?.getInnerViewRef();
      if (!content) return;
      // The callback does not run for an input outside `content`, such as one in a sheet.
      TextInput.State.currentlyFocusedInput()?.measureLayout(content, (_left, top) => {
        scrollRef.current?.scrollTo({ y: Math.max(0, top - LABEL_HEIGHT) });
      });
    });
    return () => subscription.remove();
  }, []);

  return scrollRef;
}
