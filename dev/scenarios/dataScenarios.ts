import { createCustomDenomination } from '~/entity/denomination';
import { MAX_CUSTOM_DENOMINATIONS, MAX_FACE_VALUE, SEED_DENOMINATIONS } from '~/shared/consts';
import type { RecordSet, StoredSettings } from '~/shared/services';
import type { Denomination } from '~/shared/types';

import type { Scenario } from './scenario';
import { generateEntries, getGeneratedTimestamp } from '../sampleData/generateEntries';
import { LARGEST_COUNT, LARGEST_ENTRY, LONGEST_LABELS, LONGEST_TITLE } from '../sampleData/limits';
import { MEAL_COUPON, REFERENCE_COUNT, SAMPLE_ENTRIES } from '../sampleData/samples';

type SeedData = Partial<RecordSet & StoredSettings>;

/** Returns a scenario that stores its data through the real repositories at every launch. */
function createDataScenario(getData: (argument: string) => SeedData): Scenario {
  return (services, argument) => ({
    ...services,
    database: {
      ...services.database,
      open: async () => {
        const { entries = [], denominations = [], ...settings } = getData(argument);
        await services.settings.write(settings);
        await services.database.open();
        await services.database.importRecords({ entries, denominations }, () => undefined);
      },
    },
  });
}

function switchBuiltIns(isActive: boolean): Denomination[] {
  return SEED_DENOMINATIONS.map((row) => ({ ...row, isActive }));
}

function createMaxCustomRows(): Denomination[] {
  return Array.from({ length: MAX_CUSTOM_DENOMINATIONS }, (_, index) => {
    const kind = index % 2 === 0 ? 'note' : 'coin';
    const value = MAX_FACE_VALUE - index * 1999;
    return createCustomDenomination({ value, kind, name: `Festival voucher ${index + 1}` }, true);
  });
}

export const DATA_SCENARIOS: Record<string, Scenario> = {
  sample: createDataScenario(() => ({
    entries: SAMPLE_ENTRIES,
    denominations: [MEAL_COUPON],
    draft: { count: REFERENCE_COUNT, details: {}, edit: null },
  })),

  largest: createDataScenario(() => ({
    entries: [LARGEST_ENTRY],
    denominations: switchBuiltIns(true),
    draft: { count: LARGEST_COUNT, details: {}, edit: null },
  })),

  'long-labels': createDataScenario(() => ({
    labels: LONGEST_LABELS,
    receipt: { businessName: LONGEST_TITLE, hasSignatureLines: true },
  })),

  'all-rows': createDataScenario(() => ({
    denominations: [...switchBuiltIns(true), ...createMaxCustomRows()],
  })),

  'no-rows': createDataScenario(() => ({ denominations: switchBuiltIns(false) })),

  entries: createDataScenario((entryCount) => ({ entries: generateEntries(Number(entryCount)) })),

  // Starts History after that many generated entries, a depth that scrolling takes too long to reach.
  'skip-entries': (services, entryCount) => {
    const start = { countedAt: getGeneratedTimestamp(Number(entryCount)), createdAt: '', id: '' };
    return {
      ...services,
      entries: {
        ...services.entries,
        listPage: (request) =>
          services.entries.listPage({ ...request, cursor: request.cursor ?? start }),
      },
    };
  },
};
