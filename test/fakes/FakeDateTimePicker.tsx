import { View } from 'react-native';

import type { DateTimePickerProps } from '~/shared/services';

/** Tests fire its change, close and error events. */
export function FakeDateTimePicker({ mode, ...props }: DateTimePickerProps) {
  return <View aria-label={`${mode} picker`} {...props} />;
}
