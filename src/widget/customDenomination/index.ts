export { CustomDenominationSheet } from './ui/CustomDenominationSheet';
export { DeleteCustomDialog } from './ui/DeleteCustomDialog';
