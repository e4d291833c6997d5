import { z } from 'zod';

import { MAX_BUSINESS_NAME_LENGTH, MAX_LABEL_LENGTH } from '~/shared/consts';
import { createOptionalTextSchema, createRequiredTextSchema } from '~/shared/lib';
import type { Labels, Settings } from '~/shared/types';

export const LABEL_KEYS: (keyof Labels)[] = ['total', 'plus', 'minus', 'tallyed'];

export const DEFAULT_SETTINGS: Settings = {
  labels: { total: 'Total', plus: 'Plus', minus: 'Minus', tallyed: 'Tallyed' },
  historySort: 'latest',
  receipt: { businessName: null, hasSignatureLines: false },
};

const labelSchema = createRequiredTextSchema(MAX_LABEL_LENGTH, 'Enter a label');
const businessNameSchema = createOptionalTextSchema(MAX_BUSINESS_NAME_LENGTH);
const historySortSchema = z.enum(['latest', 'oldest']);

export const labelsSchema = z.object({
  total: labelSchema,
  plus: labelSchema,
  minus: labelSchema,
  tallyed: labelSchema,
});

export const receiptSettingsSchema = z.object({
  businessName: businessNameSchema,
  hasSignatureLines: z.boolean(),
});

export const settingsSchema = z.object({
  labels: labelsSchema,
  historySort: historySortSchema,
  receipt: receiptSettingsSchema,
});

const { labels, historySort, receipt } = DEFAULT_SETTINGS;

/** Parses stored settings. Each missing or invalid field falls back to its own default. */
export const storedSettingsSchema = z.object({
  labels: z
    .object({
      total: labelSchema.catch(labels.total),
      plus: labelSchema.catch(labels.plus),
      minus: labelSchema.catch(labels.minus),
      tallyed: labelSchema.catch(labels.tallyed),
    })
    .catch(labels),
  historySort: historySortSchema.catch(historySort),
  receipt: z
    .object({
      businessName: businessNameSchema.catch(receipt.businessName),
      hasSignatureLines: z.boolean().catch(receipt.hasSignatureLines),
    })
    .catch(receipt),
});
