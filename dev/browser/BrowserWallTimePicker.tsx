import type { ReactElement } from 'react';
import type { WallTimePickerProps } from '@/services/WallTimePicker';

export function BrowserWallTimePicker({
  label,
  mode,
  value,
  lastDay,
  onChange,
}: WallTimePickerProps): ReactElement {
  const [day, time] = value.split('T');
  const isDateOnly = mode === 'date';

  return (
    <input
      required
      aria-label={label}
      className="wall-time-picker"
      type={isDateOnly ? 'date' : 'datetime-local'}
      defaultValue={isDateOnly ? day : value}
      min={isDateOnly ? '2000-01-01' : '2000-01-01T00:00'}
      max={isDateOnly ? lastDay : `${lastDay}T23:59`}
      onChange={({ target }) => {
        const isHalfTyped = target.validity.valueMissing || target.validity.rangeUnderflow;
        if (!isHalfTyped) onChange(isDateOnly ? `${target.value}T${time}` : target.value);
      }}
    />
  );
}
