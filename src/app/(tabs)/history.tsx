export { HistoryPage as default } from '~/view/history';
