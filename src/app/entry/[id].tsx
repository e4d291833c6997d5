export { EntryDetailPage as default } from '~/view/entryDetail';
