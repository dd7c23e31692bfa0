import type { PhotoPicker } from '@/services/PhotoPicker';

export function browserPhotoPicker(): PhotoPicker {
  return {};
}
