export { DenominationsPage as default } from '~/view/denominations';
