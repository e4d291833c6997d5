export { EntryActions } from './ui/EntryActions';
