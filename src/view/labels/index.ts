export { LabelsPage } from './ui/LabelsPage';
