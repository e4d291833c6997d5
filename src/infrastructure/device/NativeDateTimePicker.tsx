import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import type { DateTimePickerProps } from '~/shared/services';
import { useThemeName } from '~/shared/theme';

function AndroidDialogPicker(props: DateTimePickerProps): null {
  const { mode, value, onChange, onClose, onError } = props;

  // The library's component reopens its dialog whenever a callback changes identity.
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value,
      onValueChange: (_event, date) => {
        onChange(date);
        onClose();
      },
      onDismiss: onClose,
      onError,
    });
  });

  useEffect(() => openDialog(), [mode]);
  return null;
}

function IosEmbeddedPicker({ mode, value, onChange }: DateTimePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode={mode}
      value={value}
      display="spinner"
      themeVariant={useThemeName()}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

export const NativeDateTimePicker =
  Platform.OS === 'android' ? AndroidDialogPicker : IosEmbeddedPicker;
