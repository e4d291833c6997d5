import { type RefCallback, useCallback, useState } from 'react';
import type { TextInput } from 'react-native';

import type { FieldRegistry } from './useFieldNavigation';

export interface CounterField {
  isFocused: boolean;
  focus: () => void;
  inputProps: {
    ref: RefCallback<TextInput>;
    onFocus: () => void;
    onBlur: () => void;
    onSubmitEditing: () => void;
  };
}

export function useCounterField(fieldId: string, registry: FieldRegistry): CounterField {
  const [isFocused, setIsFocused] = useState(false);
  const ref = useCallback<RefCallback<TextInput>>(
    (input) => registry.register(fieldId, input),
    [fieldId, registry],
  );

  return {
    isFocused,
    focus: () => registry.focusField(fieldId),
    inputProps: {
      ref,
      onFocus: () => {
        setIsFocused(true);
        registry.onFocus(fieldId);
      },
      onBlur: () => setIsFocused(false),
      onSubmitEditing: () => registry.onSubmit(fieldId),
    },
  };
}
