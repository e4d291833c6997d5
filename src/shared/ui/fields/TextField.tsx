import { clsx } from 'clsx';
import { type ReactElement, useImperativeHandle, useRef, useState } from 'react';
import { TextInput } from 'react-native';

import { FieldFrame } from './FieldFrame';
import { useSharedInputProps } from './useSharedInputProps';
import { countCharacters, type FieldBinding } from '../../lib';
import { AppText } from '../text/AppText';

interface TextFieldProps extends FieldBinding {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** Shown in the counter only. The native maxLength would truncate pasted text silently. */
  maxLength: number;
  placeholder?: string;
  multiline?: boolean;
  /** Selects the text on focus, so that typing replaces a suggested value. */
  isSuggestion?: boolean;
}

export function TextField({
  label,
  maxLength,
  error,
  ref,
  isSuggestion = false,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const sharedProps = useSharedInputProps(label);
  const length = countCharacters(inputProps.value);
  const inputRef = useRef<TextInput>(null);

  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current, []);

  function handleFocus(): void {
    setIsFocused(true);
    if (isSuggestion) inputRef.current?.setSelection(0, inputProps.value.length);
  }

  return (
    <FieldFrame
      label={label}
      error={error}
      isFocused={isFocused}
      accessory={
        <AppText size="caption" color={length > maxLength ? 'danger' : 'muted'}>
          {length}/{maxLength}
        </AppText>
      }>
      <TextInput
        ref={inputRef}
        onFocus={handleFocus}
        onBlur={() => setIsFocused(false)}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        // No line height: on iOS it moves the text of a single-line input off centre.
        className={clsx(
          'px-3 py-3 font-medium text-[16px] text-foreground',
          inputProps.multiline ? 'max-h-36 min-h-20' : 'min-h-12',
        )}
        {...sharedProps}
        {...inputProps}
      />
    </FieldFrame>
  );
}
