import type { ReactElement } from 'react';

import { receiptSettingsSchema, useSettingsForm } from '~/entity/settings';
import { MAX_BUSINESS_NAME_LENGTH } from '~/shared/consts';
import { Button, FormScreen, ListSection, RowContent, SwitchRow, TextField } from '~/shared/ui';

import { ReceiptPreview } from './ReceiptPreview';

export function ReceiptSettingsPage(): ReactElement {
  const form = useSettingsForm('receipt', receiptSettingsSchema);

  return (
    <FormScreen
      title="Receipt"
      hasUnsavedChanges={form.hasChanges}
      actions={
        <Button label="Save" layout="grow" onPress={() => form.submit('Receipt settings saved')} />
      }>
      <ReceiptPreview {...form.values} />
      <TextField
        label="Business name"
        value={form.values.businessName ?? ''}
        onChangeText={(text) => form.setValues({ businessName: text === '' ? null : text })}
        maxLength={MAX_BUSINESS_NAME_LENGTH}
        {...form.bindField('businessName')}
        placeholder="Optional"
      />
      <ListSection>
        <SwitchRow
          label="Signature lines"
          isOn={form.values.hasSignatureLines}
          onChange={(hasSignatureLines) => form.setValues({ hasSignatureLines })}>
          <RowContent
            icon="pencil-outline"
            title="Signature lines"
            summary="Counted by, Checked by"
          />
        </SwitchRow>
      </ListSection>
    </FormScreen>
  );
}
