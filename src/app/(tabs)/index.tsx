export { CounterPage as default } from '~/view/counter';
