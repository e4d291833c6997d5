import { type ReactElement, useState } from 'react';
import { type TextStyle, View } from 'react-native';

import { MAX_FACE_VALUE } from '~/shared/consts';
import { type FieldBinding, formatRupees } from '~/shared/lib';
import { useIsKeyboardVisible } from '~/shared/services';
import { getFontFamily, getFontSize } from '~/shared/theme';
import type { DenominationKind } from '~/shared/types';
import { DenominationBadge, FieldFrame, NumberInput, useNumberInput } from '~/shared/ui';

const INPUT_STYLE: TextStyle = {
  flex: 1,
  minHeight: 48,
  paddingHorizontal: 12,
  fontFamily: getFontFamily('medium'),
  fontSize: getFontSize('body'),
};

interface ValueFieldProps extends FieldBinding {
  value: number | null;
  kind: DenominationKind;
  onChange: (value: number | null) => void;
}

export function ValueField({ value, kind, ref, error, onChange }: ValueFieldProps): ReactElement {
  // The sheet hides its large preview while the keyboard is visible.
  const hasBadge = useIsKeyboardVisible();
  const [isFocused, setIsFocused] = useState(false);
  const inputState = useNumberInput({ value, max: MAX_FACE_VALUE, unit: 'amount', onChange });

  return (
    <FieldFrame label="Value" error={inputState.rejectionMessage ?? error} isFocused={isFocused}>
      <View className="flex-row items-center pr-1.5">
        <NumberInput
          ref={ref}
          label="Value"
          state={inputState}
          placeholder={`₹1 to ${formatRupees(MAX_FACE_VALUE)}`}
          style={INPUT_STYLE}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
        />
        {hasBadge && <DenominationBadge value={value ?? 0} kind={kind} scale={0.9} />}
      </View>
    </FieldFrame>
  );
}
