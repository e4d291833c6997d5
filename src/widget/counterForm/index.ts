export { useFieldNavigation } from './model/useFieldNavigation';
export { CounterForm } from './ui/CounterForm';
