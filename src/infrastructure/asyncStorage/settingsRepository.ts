import AsyncStorage from '@react-native-async-storage/async-storage';

import type { SettingsRepository } from '~/shared/services';

const KEY_PREFIX = 'ginti.v1.';

export const settingsRepository: SettingsRepository = {
  read: async (key) => {
    const json = await AsyncStorage.getItem(KEY_PREFIX + key);
    return json === null ? null : (JSON.parse(json) as unknown);
  },

  write: async (values) => {
    const entries = Object.entries(values);
    // multiSet throws on an empty list.
    if (entries.length === 0) return;
    await AsyncStorage.multiSet(
      entries.map(([key, value]) => [KEY_PREFIX + key, JSON.stringify(value)]),
    );
  },
};
