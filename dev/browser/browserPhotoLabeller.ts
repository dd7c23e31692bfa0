import type { PhotoLabeller } from '@/services/PhotoLabeller';

/** Sees the sample diary's pancakes in any picture, among the noise that Vision gives. */
export function browserPhotoLabeller(): PhotoLabeller {
  return {
    isAvailable: true,
    label: async () => [
      { identifier: 'tableware', confidence: 0.93 },
      { identifier: 'food', confidence: 0.88 },
      { identifier: 'pancake', confidence: 0.87 },
      { identifier: 'fruit', confidence: 0.62 },
      { identifier: 'strawberry', confidence: 0.61 },
      { identifier: 'blueberry', confidence: 0.48 },
      { identifier: 'butter', confidence: 0.22 },
      { identifier: 'waffle', confidence: 0.04 },
    ],
  };
}
