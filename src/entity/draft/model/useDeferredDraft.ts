import { useDeferredValue } from 'react';

import type { DraftState } from './draftSelectors';
import { useDraftStore } from './useDraftStore';

/** Selects a value that updates after the figures of a keystroke have rendered. */
export function useDeferredDraft<Value>(selector: (state: DraftState) => Value): Value {
  return useDeferredValue(useDraftStore(selector));
}
