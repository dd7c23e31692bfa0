import type { ComponentType } from 'react';
import type { WallTime } from '@/domain/moment';
import type { Day } from '@/domain/time';
import type { Region } from './Region';

export interface WallTimePickerProps {
  label: string;
  /** "date" leaves the time of day as it is. */
  mode: 'date' | 'datetime';
  value: WallTime;
  lastDay: Day;
  region: Region;
  onChange: (value: WallTime) => void;
  /** Called by a picker that is a dialog, when it has closed. */
  onClose: () => void;
}

/** The phone's date picker. It is open for as long as it is mounted. */
export type WallTimePicker = ComponentType<WallTimePickerProps>;
