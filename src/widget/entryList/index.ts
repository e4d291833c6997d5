export { EntryList } from './ui/EntryList';
export { EntryListSkeleton } from './ui/EntryListSkeleton';
