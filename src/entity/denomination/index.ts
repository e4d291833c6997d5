export {
  createCustomDenomination,
  type DenominationGroup,
  findByValue,
  getCounterDenominations,
  groupForCounter,
  groupForSettings,
  summarizeSwitches,
} from './lib/denominationList';
export {
  getDenominationsQuery,
  updateCachedDenominations,
  useDenominations,
} from './model/denominationQueries';
export { namedFaceSchema } from './model/denominationSchema';
export { useDeleteDenomination, useSaveDenomination } from './model/denominationMutations';
