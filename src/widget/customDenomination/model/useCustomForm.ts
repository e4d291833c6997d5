import { useState } from 'react';

import {
  createCustomDenomination,
  useDenominations,
  useSaveDenomination,
} from '~/entity/denomination';
import { draftActions, selectQuantity, useDraftStore } from '~/entity/draft';
import {
  type ExclusiveAction,
  type FieldBinding,
  useExclusiveAction,
  useValidation,
} from '~/shared/lib';
import type { Denomination, DenominationKind } from '~/shared/types';
import { showErrorToast } from '~/shared/ui';

import { createCustomSchema } from '../lib/createCustomSchema';

interface FormValues {
  value: number | null;
  kind: DenominationKind;
  name: string;
}

export interface CustomForm {
  values: FormValues;
  setValues: (changes: Partial<FormValues>) => void;
  bindField: (field: keyof FormValues) => FieldBinding;
  hasChanges: boolean;
  /** The draft quantity that saving would remove, because the value or the kind changed. */
  quantityToDrop: number;
  saveAction: ExclusiveAction;
}

/** `original` is null when adding a denomination. */
export function useCustomForm(
  original: Denomination | null,
  onSaved: (denomination: Denomination) => void,
): CustomForm {
  const initialValues: FormValues = {
    value: original?.value ?? null,
    kind: original?.kind ?? 'note',
    name: original?.name ?? '',
  };
  const [values, setAllValues] = useState(initialValues);
  const rows = useDenominations();
  // Captured on opening, so that the closing sheet does not report the saved row as a duplicate.
  const [schema] = useState(() => createCustomSchema(rows.filter(({ id }) => id !== original?.id)));
  const { bindField, validate } = useValidation(schema, values);
  const saveMutation = useSaveDenomination();
  const quantity = useDraftStore((state) => (original ? selectQuantity(state, original.id) : 0));
  const hasNewFace = values.value !== initialValues.value || values.kind !== initialValues.kind;

  const saveAction = useExclusiveAction(async () => {
    const face = validate();
    if (!face) return;

    const denomination = createCustomDenomination(face, original?.isActive ?? true);
    const replacedId = original?.id ?? denomination.id;
    try {
      await saveMutation.mutateAsync({ denomination, replacedId });
    } catch {
      showErrorToast('Could not save this denomination. Try again.');
      return;
    }
    if (hasNewFace) draftActions.dropQuantity(replacedId);
    onSaved(denomination);
  });

  return {
    values,
    setValues: (changes) => setAllValues((current) => ({ ...current, ...changes })),
    bindField,
    hasChanges: hasNewFace || values.name !== initialValues.name,
    quantityToDrop: hasNewFace ? quantity : 0,
    saveAction,
  };
}
