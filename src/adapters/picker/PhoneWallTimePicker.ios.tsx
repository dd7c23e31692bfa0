import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import type { WallTimePickerProps } from '@/services/WallTimePicker';
import { pickedWallTime, pickerDates } from './pickerDates';

/** Wheels in the page, which report each turn. */
export function PhoneWallTimePicker(props: WallTimePickerProps): ReactNode {
  return (
    <DateTimePicker
      {...pickerDates(props)}
      accessibilityLabel={props.label}
      mode={props.mode}
      display="spinner"
      onValueChange={(_event, date) => props.onChange(pickedWallTime(date))}
    />
  );
}
