import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import type { DateTimePickerProps } from '~/shared/services';

export function BrowserDateTimePicker({
  mode,
  value,
  onChange,
}: DateTimePickerProps): ReactElement {
  const parts = { date: dayjs(value).format('YYYY-MM-DD'), time: dayjs(value).format('HH:mm') };

  function handleChange(text: string): void {
    const newParts = { ...parts, [mode]: text };
    const picked = new Date(`${newParts.date}T${newParts.time}`);
    if (dayjs(picked).isValid()) onChange(picked);
  }

  return (
    <input
      key={mode}
      type={mode}
      aria-label={`Pick a ${mode}`}
      className="date-time-picker"
      defaultValue={parts[mode]}
      onChange={(event) => handleChange(event.target.value)}
    />
  );
}
