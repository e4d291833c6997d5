import { z } from 'zod';

import { namedFaceSchema } from '~/entity/denomination';
import { amountSchema, quantitySchema } from '~/entity/draft';
import { entryDetailsSchema, timestampSchema } from '~/entity/entry';
import { labelsSchema, settingsSchema } from '~/entity/settings';
import type { Entry, NamedFace, Settings } from '~/shared/types';

export const APP_ID = 'ginti';
export const FORMAT_VERSION = 1;

export const MAX_BACKUP_MEGABYTES = 120;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;

export interface BackupDenomination extends NamedFace {
  isCustom: boolean;
  isActive: boolean;
}

export interface Backup {
  createdAt: string;
  settings: Settings;
  denominations: BackupDenomination[];
  entries: Entry[];
}

/** An error whose message is written for the user. */
export class BackupError extends Error {}

/** The fields that every format version has. */
export const identitySchema = z.object({ app: z.literal(APP_ID), formatVersion: z.int().min(1) });

export const denominationSchema = namedFaceSchema.extend({
  isCustom: z.boolean(),
  isActive: z.boolean(),
});

/** Entries are left unvalidated here, so that they can be validated in batches. */
export const envelopeSchema = z.object({
  createdAt: timestampSchema,
  settings: settingsSchema,
  denominations: z.array(denominationSchema),
  entries: z.array(z.unknown()),
});

export const entrySchema: z.ZodType<Entry> = entryDetailsSchema.extend({
  id: z.guid().toLowerCase(),
  lines: z.array(namedFaceSchema.extend({ quantity: quantitySchema, rowTotal: z.int() })),
  plusAmount: amountSchema,
  minusAmount: amountSchema,
  expectedAmount: amountSchema.nullable(),
  denomTotal: z.int(),
  tallyedTotal: z.int(),
  notesCount: z.int(),
  coinsCount: z.int(),
  amountWords: z.string(),
  labelsSnapshot: labelsSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
