import { useEffect, type RefObject } from 'react';
import { Keyboard, TextInput, type View } from 'react-native';
import { space } from '../theme/tokens';

interface Scrollable {
  scrollTo: (position: { y: number }) => void;
}

/** Once the keyboard has taken its room, scrolls the field that has the cursor into what is left. */
export function useFieldReveal(
  scroll: RefObject<Scrollable | null>,
  content: RefObject<View | null>,
): void {
  useEffect(() => {
    const keyboard = Keyboard.addListener('keyboardDidShow', () => {
      const field = TextInput.State.currentlyFocusedInput();
      if (!field || !content.current) return;
      // Measuring fails, and so nothing scrolls, for a field that is not inside the content.
      field.measureLayout(content.current, (_left, top) => {
        scroll.current?.scrollTo({ y: Math.max(0, top - space.xxl) });
      });
    });
    return () => keyboard.remove();
  }, [scroll, content]);
}
