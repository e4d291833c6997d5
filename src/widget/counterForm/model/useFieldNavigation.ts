import { useEffect, useMemo, useState } from 'react';
import type { TextInput } from 'react-native';

import { useIsKeyboardVisible, useServices } from '~/shared/services';
import type { Denomination, TypingPosition } from '~/shared/types';

const AMOUNT_FIELD_IDS = ['plusAmount', 'minusAmount', 'expectedAmount'] as const;

export type AmountFieldId = (typeof AMOUNT_FIELD_IDS)[number];

/** The callbacks of the Counter's fields. A field id is a denomination id or an AmountFieldId. */
export interface FieldRegistry {
  register: (fieldId: string, input: TextInput | null) => void;
  focusField: (fieldId: string) => void;
  onFocus: (fieldId: string) => void;
  /** Focuses the next denomination or, from the last one on, completes the count. */
  onSubmit: (fieldId: string) => void;
}

interface FieldNavigation {
  registry: FieldRegistry;
  /** Null unless the software keyboard is open for one of the Counter's fields. */
  typingPosition: TypingPosition | null;
}

/** `denominations` and `onComplete` must be referentially stable, or every row re-renders. */
export function useFieldNavigation(
  denominations: Denomination[],
  onComplete: () => void,
): FieldNavigation {
  const { keyboard } = useServices();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [inputsById] = useState(() => new Map<string, TextInput | null>());
  // Not cleared on blur: the bar would change size between one field's blur and the next focus.
  const [currentFieldId, setCurrentFieldId] = useState<string | null>(null);

  useEffect(() => {
    if (currentFieldId === null) return;
    return keyboard.subscribe(() => {
      if (keyboard.isVisible()) return;
      // Android Back hides the keyboard without blurring the field.
      inputsById.get(currentFieldId)?.blur();
      setCurrentFieldId(null);
    });
  }, [keyboard, inputsById, currentFieldId]);

  const registry = useMemo<FieldRegistry>(() => {
    const focusField = (fieldId: string): void => inputsById.get(fieldId)?.focus();
    return {
      register: (fieldId, input) => void inputsById.set(fieldId, input),
      focusField,
      onFocus: setCurrentFieldId,
      onSubmit: (fieldId) => {
        const nextDenomination = findNextDenomination(denominations, fieldId);
        if (nextDenomination) focusField(nextDenomination.id);
        else onComplete();
      },
    };
  }, [denominations, inputsById, onComplete]);

  if (!isKeyboardVisible || currentFieldId === null) {
    return { registry, typingPosition: null };
  }

  const fieldIds = [...denominations.map(({ id }) => id), ...AMOUNT_FIELD_IDS];
  const previousFieldId = fieldIds[fieldIds.indexOf(currentFieldId) - 1];
  return {
    registry,
    typingPosition: {
      denomination: denominations.find(({ id }) => id === currentFieldId),
      nextDenomination: findNextDenomination(denominations, currentFieldId),
      hasPrevious: previousFieldId !== undefined,
      goToPrevious: () => registry.focusField(previousFieldId ?? currentFieldId),
      goToNext: () => registry.onSubmit(currentFieldId),
    },
  };
}

function findNextDenomination(rows: Denomination[], fieldId: string): Denomination | undefined {
  const index = rows.findIndex(({ id }) => id === fieldId);
  return index === -1 ? undefined : rows[index + 1];
}
