import { useEffect, useState } from 'react';

import { getTextEdit } from './getTextEdit';
import { formatRupees, groupDigits, parseWholeNumber, type WholeNumberError } from '../../lib';

const REJECTION_DURATION_MS = 2000;

interface NumberInputOptions {
  /** Null is an empty field. */
  value: number | null;
  max: number;
  /** An amount is displayed with ₹ and Indian grouping. */
  unit: 'quantity' | 'amount';
  onChange: (value: number | null) => void;
}

export interface NumberInputState {
  text: string;
  /** Why the last input left the value unchanged. It clears itself. */
  rejectionMessage: string | undefined;
  handleRawText: (rawText: string) => void;
}

interface Rejection {
  error: WholeNumberError;
  isKeystroke: boolean;
}

export function useNumberInput(options: NumberInputOptions): NumberInputState {
  const { value, max, unit, onChange } = options;
  const [rejection, setRejection] = useState<Rejection | null>(null);
  const formatValue = unit === 'amount' ? formatRupees : String;
  const formatLimit = unit === 'amount' ? formatRupees : groupDigits;
  const text = value === null ? '' : formatValue(value);

  useEffect(() => {
    if (!rejection) return;
    const timer = setTimeout(() => setRejection(null), REJECTION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [rejection]);

  function handleRawText(rawText: string): void {
    const { insertedText, removedText } = getTextEdit(text, rawText);
    const isKeystroke = insertedText.length === 1 && removedText === '';
    // Typing "12.5" must not give 125, so the keystrokes that follow a rejected one are ignored.
    if (isKeystroke && rejection?.isKeystroke) return;

    // Editing "₹1,200" misplaces the field's own separators ("₹1,2005"). Pasted ones are validated.
    const hasPastedSeparators = insertedText.length > 1 && /[₹, ]/.test(insertedText);
    const result = parseWholeNumber(
      hasPastedSeparators ? rawText : rawText.replace(/[₹, ]/g, ''),
      max,
    );

    if (result.isValid) {
      setRejection(null);
      onChange(result.isEmpty ? null : result.value);
    } else {
      setRejection({ error: result.error, isKeystroke });
    }
  }

  const messages = { notWholeNumber: 'Whole numbers only', overLimit: `Up to ${formatLimit(max)}` };
  return {
    text,
    rejectionMessage: rejection ? messages[rejection.error] : undefined,
    handleRawText,
  };
}
