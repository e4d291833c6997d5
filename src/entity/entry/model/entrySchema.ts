import { z } from 'zod';

import { MAX_DESCRIPTION_LENGTH, MAX_TITLE_LENGTH } from '~/shared/consts';
import { createOptionalTextSchema, createRequiredTextSchema } from '~/shared/lib';

/** UTC with milliseconds. Only timestamps of one fixed format sort correctly as text. */
export const timestampSchema = z.iso.datetime({ precision: 3, error: 'Choose a valid date' });

/** The fields of the Save sheet. */
export const entryDetailsSchema = z.object({
  title: createRequiredTextSchema(MAX_TITLE_LENGTH, 'Enter a title'),
  countedAt: timestampSchema,
  description: createOptionalTextSchema(MAX_DESCRIPTION_LENGTH),
});
