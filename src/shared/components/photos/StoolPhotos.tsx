import type { ReactNode } from 'react';
import type { MovementInput } from '@/domain/movement';
import type { Photo } from '@/domain/photo';

interface StoolPhotosProps {
  movementId: string;
  /** What the form holds, which is put aside while the camera is open. */
  unsaved: Partial<MovementInput>;
  photos: Photo[];
  onChange: (photos: Photo[]) => void;
}

export function StoolPhotos(props: StoolPhotosProps): ReactNode {
  return null;
}
