import { useEffect, useState } from 'react';

import { findCaretIndex, getTextEdit, type TextEdit } from './textEdit';
import { formatRupees, groupDigits, parseWholeNumber, type WholeNumberError } from '../../lib';

const REJECTION_DURATION_MS = 2000;
const SEPARATORS = /[₹, ]/g;

interface NumberInputOptions {
  /** Null is an empty field. */
  value: number | null;
  max: number;
  /** An amount is displayed with ₹ and Indian grouping. */
  unit: 'quantity' | 'amount';
  onChange: (value: number | null) => void;
}

interface TextRange {
  start: number;
  end: number;
}

export interface NumberInputState {
  text: string;
  /** The input selects this range whenever the object changes. */
  requestedSelection: TextRange | null;
  /** Why the last input left the value unchanged. It clears itself. */
  rejectionMessage: string | undefined;
  handleFocus: () => void;
  handleRawText: (rawText: string) => void;
}

interface Rejection {
  error: WholeNumberError;
  edit: TextEdit;
}

/** Editing "₹1,200" misplaces the field's own separators ("₹1,2005"). Pasted ones are validated. */
function removeUnpastedSeparators(rawText: string, { insertedText }: TextEdit): string {
  const hasPastedSeparators = insertedText.length > 1 && insertedText.search(SEPARATORS) !== -1;
  return hasPastedSeparators ? rawText : rawText.replace(SEPARATORS, '');
}

/** Typing "12.5" must not give 125, so the keystrokes after a rejected one are rejected too. */
function continuesRejectedTyping(rejectedEdit: TextEdit, edit: TextEdit, rawText: string): boolean {
  // Typing "1" over a selected "12" is indistinguishable from a deletion, except by its length.
  const isTypedOverSelection = rejectedEdit.removedText !== '' && rawText.length === 1;
  const isTypedAtCaret = edit.insertedText.length === 1 && edit.removedText === '';
  return rejectedEdit.insertedText.length === 1 && (isTypedAtCaret || isTypedOverSelection);
}

export function useNumberInput(options: NumberInputOptions): NumberInputState {
  const { value, max, unit, onChange } = options;
  const [rejection, setRejection] = useState<Rejection | null>(null);
  const [requestedSelection, requestSelection] = useState<TextRange | null>(null);
  const formatValue = unit === 'amount' ? formatRupees : String;
  const formatLimit = unit === 'amount' ? formatRupees : groupDigits;
  const text = value === null ? '' : formatValue(value);

  useEffect(() => {
    if (!rejection) return;
    const timer = setTimeout(() => setRejection(null), REJECTION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [rejection]);

  function selectAll(): void {
    if (text !== '') requestSelection({ start: 0, end: text.length });
  }

  function rejectEdit(error: WholeNumberError, edit: TextEdit): void {
    setRejection({ error, edit });
    // Reverting the text collapses the selection, and the next digit would be appended.
    if (edit.removedText !== '') selectAll();
  }

  /** Regrouping replaces the text, which moves the caret to its end. */
  function restoreCaret(newText: string, rawText: string, edit: TextEdit): void {
    const isInteriorEdit = edit.followingText !== '' && rawText.startsWith('₹');
    if (!isInteriorEdit || edit.insertedText.length + edit.removedText.length !== 1) return;
    const caretIndex = findCaretIndex(newText, edit);
    requestSelection({ start: caretIndex, end: caretIndex });
  }

  function handleRawText(rawText: string): void {
    const edit = getTextEdit(text, rawText);
    const result = parseWholeNumber(removeUnpastedSeparators(rawText, edit), max);

    if (rejection && continuesRejectedTyping(rejection.edit, edit, rawText)) {
      rejectEdit(rejection.error, rejection.edit);
    } else if (!result.isValid) {
      rejectEdit(result.error, edit);
    } else if (result.isEmpty && edit.insertedText !== '' && text !== '') {
      // A separator typed over the selection must not erase the value.
      rejectEdit('notWholeNumber', edit);
    } else {
      setRejection(null);
      onChange(result.isEmpty ? null : result.value);
      restoreCaret(formatValue(result.value), rawText, edit);
    }
  }

  const messages = { notWholeNumber: 'Whole numbers only', overLimit: `Up to ${formatLimit(max)}` };
  return {
    text,
    requestedSelection,
    rejectionMessage: rejection ? messages[rejection.error] : undefined,
    handleFocus: () => {
      setRejection(null);
      selectAll();
    },
    handleRawText,
  };
}
