import { shallow } from 'zustand/shallow';

import { DEFAULT_SETTINGS } from '~/entity/settings';
import type { Settings } from '~/shared/types';

/** Returns `current` with each field that still has its default taken from `incoming`. */
function replaceDefaults<Group extends object>(
  current: Group,
  incoming: Group,
  defaults: Group,
): Group {
  const merged = { ...current };
  for (const field in current) {
    if (current[field] === defaults[field]) merged[field] = incoming[field];
  }
  return merged;
}

/** Returns the settings that restoring `incoming` changes. */
export function mergeSettings(current: Settings, incoming: Settings): Partial<Settings> {
  const labels = replaceDefaults(current.labels, incoming.labels, DEFAULT_SETTINGS.labels);
  const receipt = replaceDefaults(current.receipt, incoming.receipt, DEFAULT_SETTINGS.receipt);
  const { historySort } = current.historySort === DEFAULT_SETTINGS.historySort ? incoming : current;

  const changes: Partial<Settings> = {};
  if (!shallow(labels, current.labels)) changes.labels = labels;
  if (!shallow(receipt, current.receipt)) changes.receipt = receipt;
  if (historySort !== current.historySort) changes.historySort = historySort;
  return changes;
}
