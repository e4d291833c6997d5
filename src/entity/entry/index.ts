export { createEntry, reviseEntry } from './lib/entryRevisions';
export { summarizeEntryCount } from './lib/summarizeEntryCount';
export {
  invalidateEntries,
  useCreateEntry,
  useDeleteEntry,
  useUpdateEntry,
} from './model/entryMutations';
export { type EntryListQuery, useEntry, useEntryCount, useEntryList } from './model/entryQueries';
export { entryDetailsSchema, timestampSchema } from './model/entrySchema';
