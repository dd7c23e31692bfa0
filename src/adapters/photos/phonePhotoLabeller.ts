import type { PhotoLabeller } from '@/services/PhotoLabeller';
import { visionClassifier } from '../../../modules/photo-labels';

/** Android has none, because Google's on-device classifiers report their use to Google. */
export function phonePhotoLabeller(): PhotoLabeller {
  const vision = visionClassifier();
  return {
    isAvailable: vision !== null,
    label: async (uri) => (await vision?.classify(uri)) ?? [],
  };
}
