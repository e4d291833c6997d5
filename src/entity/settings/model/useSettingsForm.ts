import { useState } from 'react';
import type { z } from 'zod';
import { shallow } from 'zustand/shallow';

import { type FieldBinding, useValidation } from '~/shared/lib';
import { useServices } from '~/shared/services';
import type { Settings } from '~/shared/types';
import { showErrorToast, showToast } from '~/shared/ui';

import { useSaveSettings, useSettings } from './settingsQueries';

interface SettingsForm<Values> {
  values: Values;
  setValues: (changes: Partial<Values>) => void;
  bindField: (field: keyof Values) => FieldBinding;
  hasChanges: boolean;
  /** Validates and stores the form's values. */
  submit: (successMessage: string) => void;
  /** Stores `values` and shows them in the form. */
  saveValues: (values: Values, successMessage: string) => void;
}

/** The form state of one group of settings. */
export function useSettingsForm<Key extends 'labels' | 'receipt'>(
  key: Key,
  schema: z.ZodType<Settings[Key]>,
): SettingsForm<Settings[Key]> {
  const { keyboard } = useServices();
  const storedValues = useSettings()[key];
  const [values, setAllValues] = useState(storedValues);
  const { bindField, validate } = useValidation(schema, values);
  const mutation = useSaveSettings();

  function saveValues(newValues: Settings[Key], successMessage: string): void {
    mutation.mutate(
      { [key]: newValues },
      {
        onSuccess: () => {
          setAllValues(newValues);
          keyboard.dismiss();
          showToast(successMessage);
        },
        onError: () => showErrorToast('Could not save your changes. Try again.'),
      },
    );
  }

  return {
    values,
    setValues: (changes) => setAllValues((current) => ({ ...current, ...changes })),
    bindField,
    hasChanges: !shallow(values, storedValues),
    submit: (successMessage) => {
      const validValues = validate();
      if (validValues) saveValues(validValues, successMessage);
    },
    saveValues,
  };
}
