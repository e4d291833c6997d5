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
import {
  type ExclusiveAction,
  type FieldBinding,
  useExclusiveAction,
  useValidation,
} from '~/shared/lib';
import { useDateFormatter, useServices } from '~/shared/services';
import type { DraftDetails, Entry, Tally } from '~/shared/types';
import { showErrorToast } from '~/shared/ui';

type FormValues = Required<DraftDetails>;

export interface SaveForm {
  values: FormValues;
  hasDefaultTitle: boolean;
  bindField: (field: keyof FormValues) => FieldBinding;
  saveAction: ExclusiveAction;
}

function useFormValues(details: DraftDetails): FormValues {
  const dateFormatter = useDateFormatter();
  const [openedAt] = useState(() => new Date().toISOString());
  const countedAt = details.countedAt ?? openedAt;

  return {
    countedAt,
    title: details.title ?? formatDefaultTitle(countedAt, dateFormatter),
    description: details.description ?? '',
  };
}

export function useSaveForm(tally: Tally, onSaved: (entry: Entry) => void): SaveForm {
  const { system, keyboard } = useServices();
  const { labels } = useSettings();
  const editedEntry = useDraftStore(selectEditedEntry);
  const draftDetails = useDraftStore(selectActiveDetails);
  const values = useFormValues(draftDetails);
  const { bindField, validate } = useValidation(entryDetailsSchema, values);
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

  return { values, hasDefaultTitle: draftDetails.title === undefined, bindField, saveAction };
}
