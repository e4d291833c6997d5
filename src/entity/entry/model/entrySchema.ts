import { z } from 'zod';

import { MAX_DESCRIPTION_LENGTH, MAX_TITLE_LENGTH } from '~/shared/consts';
import { createOptionalTextSchema, createRequiredTextSchema } from '~/shared/lib';

/** Normalizes to UTC with milliseconds, because only one fixed format sorts correctly as text. */
export const timestampSchema = z.iso
  .datetime({ offset: true, error: 'Choose a valid date' })
  .transform((timestamp) => new Date(timestamp).toISOString());

/** The fields of the Save sheet. */
export const entryDetailsSchema = z.object({
  title: createRequiredTextSchema(MAX_TITLE_LENGTH, 'Enter a title'),
  countedAt: timestampSchema,
  description: createOptionalTextSchema(MAX_DESCRIPTION_LENGTH),
});
