import { clsx } from 'clsx';
import { type ReactElement, useState } from 'react';
import { TextInput } from 'react-native';

import { FieldFrame } from './FieldFrame';
import { useSharedInputProps } from './useSharedInputProps';
import { countCharacters } from '../../lib';
import { AppText } from '../text/AppText';

interface TextFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** Shown in the counter only. The native maxLength would truncate pasted text silently. */
  maxLength: number;
  error?: string;
  placeholder?: string;
  multiline?: boolean;
  selectTextOnFocus?: boolean;
}

export function TextField({
  label,
  maxLength,
  error,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const appearance = useSharedInputProps();
  const length = countCharacters(inputProps.value);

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
        aria-label={label}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        // No line height: on iOS it moves the text of a single-line input off centre.
        className={clsx(
          'px-3 py-3 font-medium text-[16px] text-foreground',
          inputProps.multiline ? 'max-h-36 min-h-20' : 'min-h-12',
        )}
        {...appearance}
        {...inputProps}
      />
    </FieldFrame>
  );
}
