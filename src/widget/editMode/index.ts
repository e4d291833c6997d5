export { useEditExit } from './model/useEditExit';
export { EditBanner } from './ui/EditBanner';
