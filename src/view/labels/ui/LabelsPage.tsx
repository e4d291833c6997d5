import type { ReactElement } from 'react';

import { DEFAULT_SETTINGS, LABEL_KEYS, labelsSchema, useSettingsForm } from '~/entity/settings';
import { MAX_LABEL_LENGTH } from '~/shared/consts';
import { AppText, Button, FormScreen, TextField } from '~/shared/ui';

import { LabelsPreview } from './LabelsPreview';

export function LabelsPage(): ReactElement {
  const form = useSettingsForm('labels', labelsSchema);

  return (
    <FormScreen
      title="Labels"
      hasUnsavedChanges={form.hasChanges}
      actions={
        <>
          <Button
            label="Reset to defaults"
            variant="secondary"
            layout="half"
            onPress={() => form.saveValues(DEFAULT_SETTINGS.labels, 'Labels reset to defaults')}
          />
          <Button label="Save" layout="half" onPress={() => form.submit('Labels saved')} />
        </>
      }>
      <LabelsPreview labels={form.values} />
      {LABEL_KEYS.map((key) => (
        <TextField
          key={key}
          label={DEFAULT_SETTINGS.labels[key]}
          value={form.values[key]}
          onChangeText={(text) => form.setValues({ [key]: text })}
          maxLength={MAX_LABEL_LENGTH}
          {...form.bindField(key)}
        />
      ))}
      <AppText size="caption" color="muted">
        Saved counts keep the labels they were saved with.
      </AppText>
    </FormScreen>
  );
}
