import type { PhotoLabel } from '@/domain/photoFoods/labelledFoods';

/** Says what a picture shows, without it leaving the phone. */
export interface PhotoLabeller {
  isAvailable: boolean;
  /** Gives no labels where it is not available. */
  label: (uri: string) => Promise<PhotoLabel[]>;
}
