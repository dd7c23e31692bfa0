import { TextInput } from 'react-native';
import type { WallTimePickerProps } from '@/services/WallTimePicker';

/** A test types "2026-03-10 08:00" into it, or "2026-03-10" to keep the time of day. */
export function FakeWallTimePicker({ label, value, onChange, onClose }: WallTimePickerProps) {
  function handleText(text: string) {
    onChange(text.replace(' ', 'T') + value.slice(text.length));
    onClose();
  }

  return <TextInput aria-label={label} value={value} onChangeText={handleText} />;
}
