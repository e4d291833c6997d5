import { useMemo } from 'react';

import { createDateFormatter, type DateFormatter } from '../lib';
import { useServices } from './ServicesProvider';

export function useDateFormatter(): DateFormatter {
  const { languageTag, uses24HourClock } = useServices().system.getDateLocale();
  return useMemo(
    () => createDateFormatter({ languageTag, uses24HourClock }),
    [languageTag, uses24HourClock],
  );
}
