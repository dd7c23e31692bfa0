import type { PhotoLabeller } from '@/services/PhotoLabeller';

export function browserPhotoLabeller(): PhotoLabeller {
  return {};
}
