import type { PhotoPicker } from '@/services/PhotoPicker';

export function fakePhotoPicker(): PhotoPicker {
  return {};
}
