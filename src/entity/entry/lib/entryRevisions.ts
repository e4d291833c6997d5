import type { Entry, TallyRecord } from '~/shared/types';

export function createEntry(id: string, record: TallyRecord): Entry {
  const now = new Date().toISOString();
  return { ...record, id, createdAt: now, updatedAt: now };
}

export function reviseEntry(entry: Entry, record: TallyRecord): Entry {
  // Restore keeps the later updatedAt, so it must increase even if the clock was set back.
  const updateTime = Math.max(Date.now(), Date.parse(entry.updatedAt) + 1);
  return { ...entry, ...record, updatedAt: new Date(updateTime).toISOString() };
}
