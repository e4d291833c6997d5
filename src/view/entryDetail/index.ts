export { EntryDetailPage } from './ui/EntryDetailPage';
