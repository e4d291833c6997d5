import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { getCalendars, getLocales } from 'expo-localization';

import type { SystemService } from '~/shared/services';

export const systemService: SystemService = {
  createUuid: randomUUID,
  getAppVersion: () => Constants.expoConfig?.version ?? '',
  getDateLocale: () => ({
    languageTag: getLocales()[0].languageTag,
    uses24HourClock: getCalendars()[0].uses24hourClock,
  }),
};
