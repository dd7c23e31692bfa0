import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { WallTime } from '@/domain/moment';
import type { WallTimePickerProps } from '@/services/WallTimePicker';

/** The pickers work in the phone's zone, so a wall time goes in and comes out as a local date. */
export function pickerDates({ value, lastDay }: WallTimePickerProps): {
  value: Date;
  maximumDate: Date;
} {
  return { value: parseISO(value), maximumDate: parseISO(`${lastDay}T23:59`) };
}

export function pickedWallTime(date: Date): WallTime {
  return format(date, "yyyy-MM-dd'T'HH:mm");
}
