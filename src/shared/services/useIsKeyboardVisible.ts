import { useSyncExternalStore } from 'react';

import { useServices } from './ServicesProvider';

export function useIsKeyboardVisible(): boolean {
  const { keyboard } = useServices();
  return useSyncExternalStore(keyboard.subscribe, keyboard.isVisible);
}
