import { useState } from 'react';
import type { z } from 'zod';

interface Validation<Values, Output> {
  /** Returns the current error of `field`, once `validate` has failed. */
  getError: (field: keyof Values) => string | undefined;
  /** Returns the parsed values, or reveals the errors and returns undefined. */
  validate: () => Output | undefined;
}

export function useValidation<Values, Output>(
  schema: z.ZodType<Output>,
  values: Values,
): Validation<Values, Output> {
  const [areErrorsVisible, setAreErrorsVisible] = useState(false);
  const result = schema.safeParse(values);
  const visibleIssues = areErrorsVisible ? result.error?.issues : undefined;

  return {
    getError: (field) => visibleIssues?.find((issue) => issue.path[0] === field)?.message,
    validate: () => {
      setAreErrorsVisible(!result.success);
      return result.data;
    },
  };
}
