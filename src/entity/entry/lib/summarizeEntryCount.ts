import { formatPlural } from '~/shared/lib';

/** `entryCount` is undefined while it is loading or unreadable. */
export function summarizeEntryCount(entryCount: number | undefined): string {
  if (entryCount === undefined) return 'Your saved counts';
  return entryCount === 0 ? 'Nothing saved yet' : formatPlural(entryCount, 'saved count');
}
