export { DenominationsPage } from './ui/DenominationsPage';
