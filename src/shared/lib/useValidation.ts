import { type RefCallback, useState } from 'react';
import type { TextInput } from 'react-native';
import type { z } from 'zod';

export interface FieldBinding {
  ref: RefCallback<TextInput>;
  /** The field's current error, once `validate` has failed. */
  error: string | undefined;
}

interface Validation<Values, Output> {
  bindField: (field: keyof Values) => FieldBinding;
  /** Returns the parsed values, or shows the errors and returns undefined. */
  validate: () => Output | undefined;
}

export function useValidation<Values, Output>(
  schema: z.ZodType<Output>,
  values: Values,
): Validation<Values, Output> {
  const [areErrorsVisible, setAreErrorsVisible] = useState(false);
  const [inputsByField] = useState(() => new Map<unknown, TextInput | null>());
  const result = schema.safeParse(values);
  const visibleIssues = areErrorsVisible ? result.error?.issues : undefined;

  return {
    bindField: (field) => ({
      ref: (input) => void inputsByField.set(field, input),
      error: visibleIssues?.find((issue) => issue.path[0] === field)?.message,
    }),
    validate: () => {
      setAreErrorsVisible(!result.success);
      // Focusing the first invalid field scrolls its error into view.
      inputsByField.get(result.error?.issues[0]?.path[0])?.focus();
      return result.data;
    },
  };
}
