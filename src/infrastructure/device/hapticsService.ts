import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import type { HapticsService } from '~/shared/services';

export const hapticsService: HapticsService = {
  playTick: () => {
    // On Android, selectionAsync requires the VIBRATE permission and view haptics do not.
    const playback =
      Platform.OS === 'android'
        ? performAndroidHapticsAsync(AndroidHaptics.Clock_Tick)
        : selectionAsync();
    // Devices without haptics reject the call.
    playback.catch(() => undefined);
  },
};
