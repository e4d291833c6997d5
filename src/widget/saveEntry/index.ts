export { SaveEntryFlow } from './ui/SaveEntryFlow';
