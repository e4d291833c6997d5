import { SEED_DENOMINATIONS } from '~/shared/consts';
import type { Entry } from '~/shared/types';

import { buildEntry } from './buildEntry';

const FIRST_SERIAL_NUMBER = 100;
const INTERVAL_MS = 3 * 60 * 60 * 1000;
const ACTIVE_IDS = SEED_DENOMINATIONS.filter((row) => row.isActive).map((row) => row.id);

/** Returns the `countedAt` of the generated entry at `index`, counted from the latest. */
export function getGeneratedTimestamp(index: number): string {
  return new Date(Date.now() - index * INTERVAL_MS).toISOString();
}

/** Returns `entryCount` deterministic entries of about ten lines, three hours apart. */
export function generateEntries(entryCount: number): Entry[] {
  return Array.from({ length: entryCount }, (_, index) => {
    const quantities = Object.fromEntries(
      ACTIVE_IDS.map((id, idIndex) => [id, ((index + 3) * (idIndex + 7) * 31) % 211]),
    );
    const options = {
      title: `${index % 2 === 0 ? 'Shift' : 'गल्ला'} ${entryCount - index}`,
      countedAt: getGeneratedTimestamp(index),
      description: index % 3 === 0 ? `Paid supplier invoice ${index} from the drawer.` : undefined,
      quantities,
    };
    return buildEntry(options, FIRST_SERIAL_NUMBER + index);
  });
}
