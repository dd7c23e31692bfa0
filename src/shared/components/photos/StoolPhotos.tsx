import type { ReactElement } from 'react';
import type { MovementInput } from '@/domain/movement';
import type { Photo } from '@/domain/photo';
import { PhotoField } from './PhotoField';
import { usePhotoAdding } from './usePhotoAdding';

interface StoolPhotosProps {
  movementId: string;
  /** What the form holds, which is put aside while the camera is open. */
  unsaved: Partial<MovementInput>;
  photos: Photo[];
  onChange: (photos: Photo[]) => void;
}

export function StoolPhotos({
  movementId,
  unsaved,
  photos,
  onChange,
}: StoolPhotosProps): ReactElement {
  const adding = usePhotoAdding(
    { id: movementId, kind: 'movement', form: { ...unsaved, photos } },
    ({ photo }) => onChange([...photos, photo]),
  );

  return (
    <PhotoField
      isDiscreet
      photos={photos}
      adding={adding}
      onRemove={({ id }) => onChange(photos.filter((photo) => photo.id !== id))}
    />
  );
}
