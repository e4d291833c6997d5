import { clsx } from 'clsx';
import { memo, type ReactElement } from 'react';
import type { TextStyle } from 'react-native';

import { draftActions, selectQuantity, useDraftStore } from '~/entity/draft';
import { MAX_QUANTITY } from '~/shared/consts';
import { formatFace, formatRupees } from '~/shared/lib';
import { getFontFamily, getFontSize, useScreenLayout } from '~/shared/theme';
import type { Denomination } from '~/shared/types';
import { AmountText, AppText, DenominationBadge, NumberInput, useNumberInput } from '~/shared/ui';

import { InputFrame, RowFrame } from './RowFrames';
import { StepperButton } from './StepperButton';
import { useCounterField } from '../model/useCounterField';
import type { FieldRegistry } from '../model/useFieldNavigation';

/** Five tabular digits and the caret, at font scale 1. */
const INPUT_WIDTH = 60;

const INPUT_STYLE: TextStyle = {
  flexGrow: 1,
  paddingHorizontal: 0,
  textAlign: 'center',
  fontSize: getFontSize('subheading'),
};

interface DenominationRowProps {
  denomination: Denomination;
  registry: FieldRegistry;
}

export const DenominationRow = memo(function DenominationRow({
  denomination,
  registry,
}: DenominationRowProps): ReactElement {
  const { id, value, kind, name } = denomination;
  const { isNarrow, fontScale } = useScreenLayout();
  const quantity = useDraftStore((state) => selectQuantity(state, id));
  const { isFocused, inputProps } = useCounterField(id, registry);
  const isEmpty = quantity === 0;
  const weight = isEmpty ? 'medium' : 'bold';
  const inputState = useNumberInput({
    value: isEmpty ? null : quantity,
    max: MAX_QUANTITY,
    unit: 'quantity',
    onChange: (newQuantity) => draftActions.setQuantity(id, newQuantity ?? 0),
  });

  return (
    <RowFrame isFocused={isFocused} rejectionMessage={inputState.rejectionMessage}>
      <DenominationBadge value={value} kind={kind} />
      <InputFrame isFocused={isFocused} className={clsx(isNarrow && 'grow')}>
        <StepperButton denomination={denomination} direction="remove" isDisabled={isEmpty} />
        <NumberInput
          label={`${formatFace(denomination)} quantity`}
          state={inputState}
          placeholder="0"
          style={[
            INPUT_STYLE,
            { width: INPUT_WIDTH * fontScale, fontFamily: getFontFamily(weight) },
          ]}
          {...inputProps}
        />
        <StepperButton
          denomination={denomination}
          direction="add"
          isDisabled={quantity === MAX_QUANTITY}
        />
      </InputFrame>
      <AmountText
        weight={weight}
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
