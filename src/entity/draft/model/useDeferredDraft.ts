import { useDeferredValue } from 'react';

import type { DraftState } from './draftSelectors';
import { useDraftStore } from './useDraftStore';

/** Returns the result of `selector` in a deferred render. Only memoized children skip the urgent one. */
export function useDeferredDraft<Value>(selector: (state: DraftState) => Value): Value {
  return useDeferredValue(useDraftStore(selector));
}
