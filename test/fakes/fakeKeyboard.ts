import { TextInput } from 'react-native';

/** An input without a selection has its caret at the end. */
export const selectionsByInput = new WeakMap<TextInput, [start: number, end: number]>();

/**
 * A software keyboard that follows the focus. React Native's Jest TextInput has inert focus
 * methods, so they are implemented here with the event order of a phone.
 */
export function createFakeKeyboard() {
  const listeners = new Set<() => void>();
  let focusedInput: TextInput | null = null;
  let isVisible = false;

  function setIsVisible(newValue: boolean) {
    isVisible = newValue;
    listeners.forEach((listener) => listener());
  }

  function moveFocus(input: TextInput | null) {
    const previousInput = focusedInput;
    focusedInput = input;
    previousInput?.props.onBlur?.({} as never);
    input?.props.onFocus?.({} as never);
    setIsVisible(input !== null);
  }

  Object.assign(TextInput.prototype, {
    focus(this: TextInput) {
      moveFocus(this);
    },
    blur(this: TextInput) {
      if (this === focusedInput) moveFocus(null);
    },
    setSelection(this: TextInput, start: number, end: number) {
      selectionsByInput.set(this, [start, end]);
    },
  });

  return {
    isVisible: () => isVisible,
    subscribe: (listener: () => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    dismiss: () => moveFocus(null),
    /** Hides the keyboard and keeps the focus, as Android Back does. */
    hideWithoutBlur: () => setIsVisible(false),
    getFocusedLabel: () => focusedInput?.props['aria-label'],
  };
}
