import { type ReactElement, useState } from 'react';
import type { TextStyle } from 'react-native';

import { MAX_FACE_VALUE } from '~/shared/consts';
import { formatRupees } from '~/shared/lib';
import { getFontFamily, getFontSize } from '~/shared/theme';
import { FieldFrame, NumberInput, useNumberInput } from '~/shared/ui';

const INPUT_STYLE: TextStyle = {
  minHeight: 48,
  paddingHorizontal: 12,
  fontFamily: getFontFamily('medium'),
  fontSize: getFontSize('body'),
};

interface ValueFieldProps {
  value: number | null;
  error: string | undefined;
  onChange: (value: number | null) => void;
}

export function ValueField({ value, error, onChange }: ValueFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const inputState = useNumberInput({ value, max: MAX_FACE_VALUE, unit: 'amount', onChange });

  return (
    <FieldFrame label="Value" error={inputState.rejectionMessage ?? error} isFocused={isFocused}>
      <NumberInput
        label="Value"
        state={inputState}
        placeholder={`₹1 to ${formatRupees(MAX_FACE_VALUE)}`}
        style={INPUT_STYLE}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
    </FieldFrame>
  );
}
