import dayjs from 'dayjs';

import type { Entry } from '~/shared/types';

export type ListItem =
  { type: 'month'; key: string; timestamp: string } | { type: 'entry'; key: string; entry: Entry };

/** Returns sorted `entries` with a header before the first entry of each local month. */
export function insertMonthHeaders(entries: Entry[]): ListItem[] {
  const items: ListItem[] = [];
  let currentMonthKey = '';

  for (const entry of entries) {
    const date = dayjs(entry.countedAt);
    const monthKey = `${date.year()}-${date.month()}`;
    if (monthKey !== currentMonthKey) {
      items.push({ type: 'month', key: monthKey, timestamp: entry.countedAt });
      currentMonthKey = monthKey;
    }
    items.push({ type: 'entry', key: entry.id, entry });
  }
  return items;
}
