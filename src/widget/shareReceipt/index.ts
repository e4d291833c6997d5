export { useShareDraft } from './model/useShareDraft';
export { useShareReceipt } from './model/useShareReceipt';
