export { getCountFromTally } from './lib/count';
export {
  selectActiveCount,
  selectActiveDetails,
  selectCanClear,
  selectCanSave,
  selectEditedEntry,
  selectHasUnsavedEdit,
  selectQuantity,
} from './model/draftSelectors';
export { amountSchema, quantitySchema } from './model/draftSchema';
export { hydrateDraft } from './model/hydrateDraft';
export { useDeferredDraft } from './model/useDeferredDraft';
export { useDraftPersistence } from './model/useDraftPersistence';
export { draftActions, useDraftStore } from './model/useDraftStore';
