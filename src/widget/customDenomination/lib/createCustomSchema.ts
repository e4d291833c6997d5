import type { z } from 'zod';

import { findByValue, namedFaceSchema } from '~/entity/denomination';
import { formatFaceValue } from '~/shared/lib';
import type { Denomination, NamedFace } from '~/shared/types';

/** Returns a schema that also refuses the value of any of `otherRows`, whatever its kind. */
export function createCustomSchema(otherRows: Denomination[]): z.ZodType<NamedFace> {
  return namedFaceSchema.superRefine(({ value }, context) => {
    const duplicate = findByValue(otherRows, value);
    if (!duplicate) return;
    const advice = duplicate.isActive ? '' : ', but switched off. Switch it on instead.';
    const message = `${formatFaceValue(value)} is already in your list${advice}`;
    context.addIssue({ code: 'custom', path: ['value'], message });
  });
}
