import { setStringAsync } from 'expo-clipboard';

import type { ClipboardService } from '~/shared/services';

export const clipboardService: ClipboardService = {
  copyText: async (text) => {
    await setStringAsync(text);
  },
};
