import { clsx } from 'clsx';
import { memo, type ReactElement } from 'react';

import { draftActions, selectQuantity, useDraftStore } from '~/entity/draft';
import { MAX_QUANTITY } from '~/shared/consts';
import { formatFace, formatRupees } from '~/shared/lib';
import { useScreenLayout } from '~/shared/theme';
import type { Denomination } from '~/shared/types';
import { AmountText, AppText, DenominationBadge, useNumberInput } from '~/shared/ui';

import { CounterInput, INPUT_WIDTHS } from './CounterInput';
import { InputFrame, RowFrame } from './RowFrames';
import { StepperButton } from './StepperButton';
import { useCounterField } from '../model/useCounterField';
import type { FieldRegistry } from '../model/useFieldNavigation';

/** The gutters, padding, gaps, badge and steppers of a row. */
const FIXED_WIDTH = 220;

interface DenominationRowProps {
  denomination: Denomination;
  registry: FieldRegistry;
}

export const DenominationRow = memo(function DenominationRow({
  denomination,
  registry,
}: DenominationRowProps): ReactElement {
  const { id, value, kind, name } = denomination;
  const { isNarrow, fontScale, contentWidth } = useScreenLayout();
  const quantity = useDraftStore((state) => selectQuantity(state, id));
  const field = useCounterField(id, registry);
  const isEmpty = quantity === 0;
  const remainingWidth = contentWidth - FIXED_WIDTH - INPUT_WIDTHS.quantity * fontScale;
  const inputState = useNumberInput({
    value: isEmpty ? null : quantity,
    max: MAX_QUANTITY,
    unit: 'quantity',
    onChange: (newQuantity) => draftActions.setQuantity(id, newQuantity ?? 0),
  });

  return (
    <RowFrame isFocused={field.isFocused} rejectionMessage={inputState.rejectionMessage}>
      <DenominationBadge value={value} kind={kind} />
      <InputFrame isFocused={field.isFocused} className={clsx(isNarrow && 'grow')}>
        <StepperButton denomination={denomination} direction="remove" isDisabled={isEmpty} />
        <CounterInput
          label={`${formatFace(denomination)} quantity`}
          state={inputState}
          placeholder="0"
          unit="quantity"
          field={field}
        />
        <StepperButton
          denomination={denomination}
          direction="add"
          isDisabled={quantity === MAX_QUANTITY}
        />
      </InputFrame>
      <AmountText
        preferredWidth={isNarrow ? undefined : remainingWidth}
        weight={isEmpty ? 'medium' : 'bold'}
        color={isEmpty ? 'muted' : 'foreground'}
        className={clsx('grow pr-1 text-right', isNarrow && 'w-full')}>
        {formatRupees(value * quantity)}
      </AmountText>
      {name !== null && (
        <AppText size="caption" color="muted" className="w-full px-0.5">
          {name}
        </AppText>
      )}
    </RowFrame>
  );
});
