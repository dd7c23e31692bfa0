import type { PhotoLabeller } from '@/services/PhotoLabeller';

export function phonePhotoLabeller(): PhotoLabeller {
  return {};
}
