import { type ReactElement, type Ref, useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { type FocusEvent, Platform, type TextInput, type TextInputProps } from 'react-native';
import MaskInput, { type MaskArray } from 'react-native-mask-input';

import type { NumberInputState } from './useNumberInput';
import { useSharedInputProps } from './useSharedInputProps';
import { TABULAR_FIGURES, useThemeColors } from '../../theme';

function createDigitMask(text = ''): MaskArray {
  return [...text].map((character) => (/\d/.test(character) ? /\d/ : character));
}

export interface NumberInputProps extends Pick<
  TextInputProps,
  'placeholder' | 'style' | 'onFocus' | 'onBlur' | 'onSubmitEditing'
> {
  ref: Ref<TextInput>;
  label: string;
  state: NumberInputState;
}

/** A number-pad input for the state from `useNumberInput`. */
export function NumberInput(props: NumberInputProps): ReactElement {
  const { ref, label, state, style, onFocus, ...inputProps } = props;
  const { requestedSelection: selection } = state;
  const inputRef = useRef<TextInput>(null);
  const sharedProps = useSharedInputProps(label);
  const colors = useThemeColors();
  // On iOS a return key type adds a native toolbar above the number pad.
  const hasNextKey = Platform.OS === 'android' && inputProps.onSubmitEditing !== undefined;

  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current, []);

  // Not selectTextOnFocus: iOS can skip it on a tap, and Android repeats it at a later layout,
  // which makes the next digit replace the ones already typed.
  useLayoutEffect(() => {
    if (selection) inputRef.current?.setSelection(selection.start, selection.end);
  }, [selection]);

  function handleFocus(event: FocusEvent): void {
    state.handleFocus();
    onFocus?.(event);
  }

  return (
    <MaskInput
      {...sharedProps}
      ref={inputRef}
      onFocus={handleFocus}
      value={state.text}
      mask={createDigitMask}
      // The mask's own callback reports "12.50" as 1250, so the raw text is parsed instead.
      onChange={(event) => state.handleRawText(event.nativeEvent.text)}
      keyboardType="number-pad"
      returnKeyType={hasNextKey ? 'next' : undefined}
      submitBehavior={inputProps.onSubmitEditing ? 'submit' : 'blurAndSubmit'}
      autoComplete="off"
      style={[TABULAR_FIGURES, { color: colors.foreground, paddingVertical: 0 }, style]}
      {...inputProps}
    />
  );
}
