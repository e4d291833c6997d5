export { EntrySummary } from './ui/EntrySummary';
export { EntrySummarySkeleton } from './ui/EntrySummarySkeleton';
