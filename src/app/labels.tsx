export { LabelsPage as default } from '~/view/labels';
