import {
  DateTimePickerAndroid,
  type AndroidNativeProps,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import type { WallTimePickerProps } from '@/services/WallTimePicker';
import { pickedWallTime, pickerDates } from './pickerDates';

/** Android has a dialog for the date and another for the time, so one follows the other. */
export function PhoneWallTimePicker(props: WallTimePickerProps): ReactNode {
  const pick = useEffectEvent(async () => {
    const picked = await askInTurn(props);
    if (picked) props.onChange(pickedWallTime(picked));
    props.onClose();
  });

  useEffect(() => void pick(), []);
  return null;
}

async function askInTurn(props: WallTimePickerProps): Promise<Date | undefined> {
  const { firstWeekday, uses24Hours } = props.region;
  const date = await ask({ ...pickerDates(props), mode: 'date', firstDayOfWeek: firstWeekday });
  if (!date || props.mode === 'date') return date;
  return ask({ value: date, mode: 'time', is24Hour: uses24Hours });
}

function ask(dialog: AndroidNativeProps): Promise<Date | undefined> {
  return new Promise((resolve) => {
    DateTimePickerAndroid.open({
      ...dialog,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(undefined),
      onError: () => resolve(undefined),
    });
  });
}
