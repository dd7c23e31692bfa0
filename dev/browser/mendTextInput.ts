import { TextInput } from 'react-native';

/** Gives the bottom sheet's input two things that it expects and react-native-web lacks. */
export function mendTextInput(): void {
  Object.assign(TextInput.State, {
    currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
  });
  // In a browser the sheet finds an input's node the way that it finds a scroll view's.
  for (const input of [HTMLInputElement, HTMLTextAreaElement]) {
    Object.assign(input.prototype, {
      getScrollableNode(): unknown {
        return this;
      },
    });
  }
}
