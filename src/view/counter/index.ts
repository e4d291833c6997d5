export { CounterPage } from './ui/CounterPage';
