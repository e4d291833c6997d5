import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MAX_DENOMINATION_NAME_LENGTH } from '~/shared/consts';
import { groupDigits } from '~/shared/lib';
import type { DenominationKind } from '~/shared/types';
import {
  Button,
  DenominationBadge,
  Notice,
  type Segment,
  SegmentedControl,
  SheetPanel,
  TextField,
} from '~/shared/ui';

import { ValueField } from './ValueField';
import type { CustomForm } from '../model/useCustomForm';

const KIND_SEGMENTS: Segment<DenominationKind>[] = [
  { value: 'note', label: 'Note' },
  { value: 'coin', label: 'Coin' },
];

interface CustomFormPanelProps {
  title: string;
  actionLabel: string;
  form: CustomForm;
  onClose: () => void;
}

export function CustomFormPanel({
  title,
  actionLabel,
  form,
  onClose,
}: CustomFormPanelProps): ReactElement {
  const { values, setValues, bindField, quantityToDrop, saveAction } = form;

  return (
    <SheetPanel
      title={title}
      onClose={onClose}
      preview={
        <View className="h-24 items-center justify-center rounded-card bg-surface">
          <DenominationBadge value={values.value ?? 0} kind={values.kind} scale={1.5} />
        </View>
      }
      actions={
        <Button
          label={actionLabel}
          layout="grow"
          isBusy={saveAction.isRunning}
          onPress={saveAction.run}
        />
      }>
      <SegmentedControl
        label="Kind"
        segments={KIND_SEGMENTS}
        value={values.kind}
        onChange={(kind) => setValues({ kind })}
      />
      <ValueField
        kind={values.kind}
        value={values.value}
        {...bindField('value')}
        onChange={(value) => setValues({ value })}
      />
      {quantityToDrop > 0 && (
        <Notice
          message={`Saving a new value or kind clears this row’s quantity of ${groupDigits(quantityToDrop)} on the counter.`}
        />
      )}
      <TextField
        label="Name"
        value={values.name}
        onChangeText={(name) => setValues({ name })}
        maxLength={MAX_DENOMINATION_NAME_LENGTH}
        {...bindField('name')}
        placeholder="Optional"
      />
    </SheetPanel>
  );
}
