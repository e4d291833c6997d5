import { useRef, useState } from 'react';

import { selectActiveDetails, selectEditedEntry, useDraftStore } from '~/entity/draft';
import {
  createEntry,
  entryDetailsSchema,
  reviseEntry,
  useCreateEntry,
  useUpdateEntry,
} from '~/entity/entry';
import { useSettings } from '~/entity/settings';
import { formatDefaultTitle } from '~/entity/tally';
import { type ExclusiveAction, useExclusiveAction, useValidation } from '~/shared/lib';
import { useDateFormatter, useServices } from '~/shared/services';
import type { Entry, Tally } from '~/shared/types';
import { showErrorToast } from '~/shared/ui';

interface FormValues {
  title: string;
  countedAt: string;
  description: string;
}

interface SaveForm {
  values: FormValues;
  getError: (field: keyof FormValues) => string | undefined;
  saveAction: ExclusiveAction;
}

/** Returns what the user typed, then the edited entry's values, then the defaults. */
function useFormValues(editedEntry: Entry | null): FormValues {
  const dateFormatter = useDateFormatter();
  const details = useDraftStore(selectActiveDetails);
  const [openedAt] = useState(() => new Date().toISOString());
  const countedAt = details.countedAt ?? editedEntry?.countedAt ?? openedAt;

  return {
    countedAt,
    title: details.title ?? editedEntry?.title ?? formatDefaultTitle(countedAt, dateFormatter),
    description: details.description ?? editedEntry?.description ?? '',
  };
}

export function useSaveForm(tally: Tally, onSaved: (entry: Entry) => void): SaveForm {
  const { system, keyboard } = useServices();
  const { labels } = useSettings();
  const editedEntry = useDraftStore(selectEditedEntry);
  const values = useFormValues(editedEntry);
  const { getError, validate } = useValidation(entryDetailsSchema, values);
  const createMutation = useCreateEntry();
  const updateMutation = useUpdateEntry();
  // The Save button can still be tapped while the sheet closes.
  const hasSavedRef = useRef(false);

  const saveAction = useExclusiveAction(async () => {
    const details = validate();
    if (!details || hasSavedRef.current) return;

    const record = { ...tally, ...details, labelsSnapshot: labels };
    const entry = editedEntry
      ? reviseEntry(editedEntry, record)
      : createEntry(system.createUuid(), record);
    try {
      await (editedEntry ? updateMutation : createMutation).mutateAsync(entry);
    } catch {
      showErrorToast('Could not save. Your count is still here, so try again.');
      return;
    }
    hasSavedRef.current = true;
    keyboard.dismiss();
    onSaved(entry);
  });

  return { values, getError, saveAction };
}
