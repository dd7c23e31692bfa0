import type { PhotoLabeller } from '@/services/PhotoLabeller';

export function fakePhotoLabeller(): PhotoLabeller {
  return {};
}
