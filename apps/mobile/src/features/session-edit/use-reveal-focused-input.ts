import { useEffect, type ComponentRef, type RefObject } from 'react';
import { Keyboard, TextInput, type ScrollView } from 'react-native';

/** Keeps the input's label in view. */
const LABEL_HEIGHT = 48;

/** Scrolls to the focused input when the keyboard opens, which can otherwise cover a low field. */
export function useRevealFocusedInput(
  scrollRef: RefObject<ComponentRef<typeof ScrollView> | null>,
): void {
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
  }, [scrollRef]);
}
