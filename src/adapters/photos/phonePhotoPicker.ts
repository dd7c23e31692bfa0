import type { PhotoPicker } from '@/services/PhotoPicker';

export function phonePhotoPicker(): PhotoPicker {
  return {};
}
