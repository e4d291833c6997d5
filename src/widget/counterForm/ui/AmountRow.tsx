import { clsx } from 'clsx';
import { memo, type ReactElement } from 'react';
import type { TextStyle } from 'react-native';

import { draftActions, selectActiveCount, useDraftStore } from '~/entity/draft';
import { MAX_AMOUNT } from '~/shared/consts';
import { getFontFamily, getFontSize, useScreenLayout } from '~/shared/theme';
import { NumberInput, RowContent, type RowContentProps, useNumberInput } from '~/shared/ui';

import { InputFrame, RowFrame } from './RowFrames';
import { useCounterField } from '../model/useCounterField';
import type { AmountFieldId, FieldRegistry } from '../model/useFieldNavigation';

/** An empty adjustment is ₹0, but an empty expected amount is no amount at all. */
const EMPTY_STATES: Record<AmountFieldId, { emptyValue: 0 | null; placeholder: string }> = {
  plusAmount: { emptyValue: 0, placeholder: '₹0' },
  minusAmount: { emptyValue: 0, placeholder: '₹0' },
  expectedAmount: { emptyValue: null, placeholder: 'Not set' },
};

/** "₹9,99,99,999", the caret and the padding, at font scale 1. */
const INPUT_WIDTH = 132;

const INPUT_STYLE: TextStyle = {
  flexGrow: 1,
  paddingHorizontal: 10,
  textAlign: 'right',
  fontSize: getFontSize('body'),
};

interface AmountRowProps extends RowContentProps {
  fieldId: AmountFieldId;
  registry: FieldRegistry;
}

export const AmountRow = memo(function AmountRow({
  fieldId,
  registry,
  ...content
}: AmountRowProps): ReactElement {
  const { emptyValue, placeholder } = EMPTY_STATES[fieldId];
  const { isNarrow, fontScale } = useScreenLayout();
  const amount = useDraftStore((state) => selectActiveCount(state)[fieldId]);
  const { isFocused, inputProps } = useCounterField(fieldId, registry);
  const isEmpty = amount === emptyValue;
  const inputState = useNumberInput({
    value: isEmpty ? null : amount,
    max: MAX_AMOUNT,
    unit: 'amount',
    onChange: (newAmount) => draftActions.setAmounts({ [fieldId]: newAmount ?? emptyValue }),
  });

  return (
    <RowFrame isFocused={isFocused} rejectionMessage={inputState.rejectionMessage}>
      <RowContent {...content} />
      <InputFrame isFocused={isFocused} className={clsx(isNarrow && 'w-full')}>
        <NumberInput
          label={`${content.title} amount`}
          state={inputState}
          placeholder={placeholder}
          style={[
            INPUT_STYLE,
            {
              width: INPUT_WIDTH * fontScale,
              fontFamily: getFontFamily(isEmpty ? 'medium' : 'bold'),
            },
          ]}
          {...inputProps}
        />
      </InputFrame>
    </RowFrame>
  );
});
