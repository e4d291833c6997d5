import { z } from 'zod';

import { MAX_AMOUNT, MAX_QUANTITY } from '~/shared/consts';
import type { StoredDraft } from '~/shared/types';

import { EMPTY_COUNT } from '../lib/count';

export const quantitySchema = z.int().min(1).max(MAX_QUANTITY);
export const amountSchema = z.int().min(0).max(MAX_AMOUNT);

const storedCountSchema = z.object({
  quantities: z.record(z.string(), quantitySchema.catch(0)).catch({}),
  plusAmount: amountSchema.catch(0),
  minusAmount: amountSchema.catch(0),
  expectedAmount: amountSchema.nullable().catch(null),
});

const storedDetailsSchema = z
  .object({ title: z.string(), countedAt: z.iso.datetime(), description: z.string() })
  .partial()
  .catch({});

/** Parses a stored draft. An invalid field becomes empty and the other fields are kept. */
export const storedDraftSchema: z.ZodType<StoredDraft> = z
  .object({
    count: storedCountSchema.catch(EMPTY_COUNT),
    details: storedDetailsSchema,
    edit: z
      .object({ entryId: z.string(), count: storedCountSchema, details: storedDetailsSchema })
      .nullable()
      .catch(null),
  })
  .catch({ count: EMPTY_COUNT, details: {}, edit: null });
