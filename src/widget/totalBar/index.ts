export { TotalBar } from './ui/TotalBar';
