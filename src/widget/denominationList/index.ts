export { DenominationList } from './ui/DenominationList';
