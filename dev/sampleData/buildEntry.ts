import { DEFAULT_SETTINGS } from '~/entity/settings';
import { calculateTally } from '~/entity/tally';
import { SEED_DENOMINATIONS } from '~/shared/consts';
import type { Count, Entry, Labels, NamedFace } from '~/shared/types';

export interface EntryOptions extends Partial<Count> {
  title: string;
  countedAt: string;
  description?: string;
  labels?: Labels;
  customFaces?: NamedFace[];
}

export function buildCount(inputs: Partial<Count>): Count {
  const { quantities = {}, plusAmount = 0, minusAmount = 0, expectedAmount = null } = inputs;
  return { quantities, plusAmount, minusAmount, expectedAmount };
}

/** The id depends only on `serialNumber`, so loading a scenario twice adds nothing. */
export function buildEntry(options: EntryOptions, serialNumber: number): Entry {
  const { title, countedAt, description = null, labels, customFaces = [] } = options;
  return {
    ...calculateTally([...SEED_DENOMINATIONS, ...customFaces], buildCount(options)),
    id: `00000000-0000-4000-8000-${String(serialNumber).padStart(12, '0')}`,
    title,
    countedAt,
    description,
    labelsSnapshot: labels ?? DEFAULT_SETTINGS.labels,
    createdAt: countedAt,
    updatedAt: countedAt,
  };
}
