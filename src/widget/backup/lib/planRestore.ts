import type { Count, Denomination, Entry, Settings } from '~/shared/types';

import type { Backup } from './backupFormat';
import { type DenominationChanges, mergeDenominations } from './mergeDenominations';
import { mergeSettings } from './mergeSettings';

interface DeviceState {
  /** The `updatedAt` of every stored entry, by id. */
  updateTimes: Map<string, string>;
  denominations: Denomination[];
  settings: Settings;
  count: Count;
}

/** Everything that a restore will write. A restore deletes nothing. */
export interface RestorePlan extends DenominationChanges {
  backupCreatedAt: string;
  addedEntries: Entry[];
  updatedEntries: Entry[];
  /** The number of entries whose stored version is the same or later. */
  unchangedEntryCount: number;
  settings: Partial<Settings>;
}

export function planRestore(backup: Backup, device: DeviceState): RestorePlan {
  const addedEntries: Entry[] = [];
  const updatedEntries: Entry[] = [];

  for (const entry of backup.entries) {
    const storedUpdatedAt = device.updateTimes.get(entry.id);
    if (storedUpdatedAt === undefined) addedEntries.push(entry);
    else if (entry.updatedAt > storedUpdatedAt) updatedEntries.push(entry);
  }

  return {
    backupCreatedAt: backup.createdAt,
    addedEntries,
    updatedEntries,
    unchangedEntryCount: backup.entries.length - addedEntries.length - updatedEntries.length,
    settings: mergeSettings(device.settings, backup.settings),
    ...mergeDenominations(device.denominations, backup.denominations, device.count),
  };
}
