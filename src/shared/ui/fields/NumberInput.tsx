import { type ReactElement, type Ref, useImperativeHandle, useRef } from 'react';
import { type FocusEvent, Platform, type TextInput, type TextInputProps } from 'react-native';
import MaskInput, { type MaskArray } from 'react-native-mask-input';

import { useSharedInputProps } from './useSharedInputProps';
import type { NumberInputState } from './useNumberInput';
import { TABULAR_FIGURES, useThemeColors } from '../../theme';

function createDigitMask(text = ''): MaskArray {
  return [...text].map((character) => (/\d/.test(character) ? /\d/ : character));
}

interface NumberInputProps extends Pick<
  TextInputProps,
  'placeholder' | 'style' | 'onFocus' | 'onBlur' | 'onSubmitEditing'
> {
  ref?: Ref<TextInput>;
  label: string;
  state: NumberInputState;
}

/** A number-pad input for the state from `useNumberInput`. */
export function NumberInput(props: NumberInputProps): ReactElement {
  const { ref, label, state, style, onFocus, ...inputProps } = props;
  const inputRef = useRef<TextInput>(null);
  const appearance = useSharedInputProps();
  const colors = useThemeColors();
  // On iOS a return key type adds a native toolbar above the number pad.
  const hasNextKey = Platform.OS === 'android' && inputProps.onSubmitEditing !== undefined;

  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current, []);

  function handleFocus(event: FocusEvent): void {
    // iOS applies selectTextOnFocus only in the focus() command, which a tap can bypass.
    if (Platform.OS === 'ios') inputRef.current?.setSelection(0, state.text.length);
    onFocus?.(event);
  }

  return (
    <MaskInput
      {...appearance}
      ref={inputRef}
      onFocus={handleFocus}
      aria-label={label}
      value={state.text}
      mask={createDigitMask}
      // The mask's own callback reports "12.50" as 1250, so the raw text is parsed instead.
      onChange={(event) => state.handleRawText(event.nativeEvent.text)}
      keyboardType="number-pad"
      returnKeyType={hasNextKey ? 'next' : undefined}
      submitBehavior={inputProps.onSubmitEditing ? 'submit' : 'blurAndSubmit'}
      selectTextOnFocus
      autoComplete="off"
      style={[TABULAR_FIGURES, { color: colors.foreground, paddingVertical: 0 }, style]}
      {...inputProps}
    />
  );
}
