import { clsx } from 'clsx';
import { memo, type ReactElement } from 'react';

import { draftActions, selectActiveCount, useDraftStore } from '~/entity/draft';
import { MAX_AMOUNT } from '~/shared/consts';
import { useScreenLayout } from '~/shared/theme';
import { RowContent, type RowContentProps, useNumberInput } from '~/shared/ui';

import { CounterInput } from './CounterInput';
import { InputFrame, RowFrame } from './RowFrames';
import { useCounterField } from '../model/useCounterField';
import type { AmountFieldId, FieldRegistry } from '../model/useFieldNavigation';

/** An empty adjustment is ₹0, but an empty expected amount is no amount at all. */
const EMPTY_STATES: Record<AmountFieldId, { emptyValue: 0 | null; placeholder: string }> = {
  plusAmount: { emptyValue: 0, placeholder: '₹0' },
  minusAmount: { emptyValue: 0, placeholder: '₹0' },
  expectedAmount: { emptyValue: null, placeholder: 'Not set' },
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
  const { isNarrow } = useScreenLayout();
  const amount = useDraftStore((state) => selectActiveCount(state)[fieldId]);
  const field = useCounterField(fieldId, registry);
  const isEmpty = amount === emptyValue;
  const inputState = useNumberInput({
    value: isEmpty ? null : amount,
    max: MAX_AMOUNT,
    unit: 'amount',
    onChange: (newAmount) => draftActions.setAmounts({ [fieldId]: newAmount ?? emptyValue }),
  });

  return (
    <RowFrame isFocused={field.isFocused} rejectionMessage={inputState.rejectionMessage}>
      <RowContent {...content} />
      <InputFrame isFocused={field.isFocused} className={clsx(isNarrow && 'w-full')}>
        <CounterInput
          label={`${content.title} amount`}
          state={inputState}
          placeholder={placeholder}
          unit="amount"
          field={field}
        />
      </InputFrame>
    </RowFrame>
  );
});
