import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';

import { type DateTimePickerProps, useDateFormatter, useServices } from '~/shared/services';
import {
  AppText,
  FieldFrame,
  Icon,
  InlineError,
  PressableScale,
  showErrorToast,
} from '~/shared/ui';

type PickerMode = DateTimePickerProps['mode'];

interface DateTimeFieldsProps {
  timestamp: string;
  error: string | undefined;
  onChange: (timestamp: string) => void;
}

export function DateTimeFields({ timestamp, error, onChange }: DateTimeFieldsProps): ReactElement {
  const { DateTimePicker, keyboard } = useServices();
  const { formatDate, formatTime } = useDateFormatter();
  const [openMode, setOpenMode] = useState<PickerMode | null>(null);
  const fields = [
    { mode: 'date', label: 'Date', icon: 'calendar-outline', text: formatDate(timestamp) },
    { mode: 'time', label: 'Time', icon: 'time-outline', text: formatTime(timestamp) },
  ] as const;

  // The embedded iOS picker would push the focused field out of view.
  useEffect(
    () =>
      keyboard.subscribe(() => {
        if (keyboard.isVisible()) setOpenMode(null);
      }),
    [keyboard],
  );

  function togglePicker(mode: PickerMode): void {
    keyboard.dismiss();
    setOpenMode(mode === openMode ? null : mode);
  }

  function handlePickerError(): void {
    setOpenMode(null);
    showErrorToast('Could not open the picker. Try again.');
  }

  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap gap-2.5">
        {fields.map(({ mode, label, icon, text }) => (
          <View key={mode} className="min-w-[45%] grow">
            <FieldFrame label={label} isFocused={mode === openMode}>
              <PressableScale
                aria-label={`${label}, ${text}`}
                aria-expanded={mode === openMode}
                onPress={() => togglePicker(mode)}
                className="min-h-12 flex-row items-center gap-2 px-3">
                <Icon name={icon} />
                <AppText>{text}</AppText>
              </PressableScale>
            </FieldFrame>
          </View>
        ))}
      </View>
      {error !== undefined && <InlineError message={error} />}
      {openMode && (
        <DateTimePicker
          mode={openMode}
          value={new Date(timestamp)}
          onChange={(date) => onChange(date.toISOString())}
          onClose={() => setOpenMode(null)}
          onError={handlePickerError}
        />
      )}
    </View>
  );
}
