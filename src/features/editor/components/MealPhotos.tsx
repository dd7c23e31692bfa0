import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { withoutPhoto, withPhoto } from '@/domain/draft/draftPhotos';
import { photoMomentOf } from '@/domain/draft/mealDraft';
import type { Meal } from '@/domain/meal';
import type { Photo } from '@/domain/photo';
import { Footnote } from '@/shared/atoms/Footnote';
import { PhotoField } from '@/shared/components/photos/PhotoField';
import { usePhotoAdding } from '@/shared/components/photos/usePhotoAdding';
import { useTimeWords } from '@/shared/hooks/useTimeWords';
import { useSettings } from '@/shared/store/ambient';
import type { MealForm } from '../hooks/useMealForm';
import { usePhotoReadings } from '../hooks/usePhotoReadings';
import { PhotoFoods } from './PhotoFoods';

interface MealPhotosProps {
  id: string;
  saved: Meal | undefined;
  form: MealForm;
}

export function MealPhotos({ id, saved, form }: MealPhotosProps): ReactElement {
  const { t } = useTranslation();
  const { draft, edit } = form;
  const words = useTimeWords();
  const { placeLookup } = useSettings();
  const readings = usePhotoReadings();
  const adding = usePhotoAdding({ id, kind: 'meal', form: draft }, (added) => {
    edit((latest) => withPhoto(latest, added));
    readings.read(added.photo);
  });

  const photoMoment = photoMomentOf(draft);
  const hasNewPhoto = draft.photos.some((photo) => photo.id in draft.photoMoments);
  const lacksPlace = placeLookup && hasNewPhoto && draft.lat === null && !adding.problem;

  // Opening a meal never sends its photo.
  const handleOpen = useEffectEvent(() => {
    if (saved?.status === 'toDescribe')
      draft.photos.forEach((photo) => readings.read(photo, ['phone']));
  });
  useEffect(() => handleOpen(), []);

  function handleRemove(photo: Photo): void {
    readings.cancel(photo);
    edit((latest) => withoutPhoto(latest, photo.id, saved));
  }

  return (
    <View>
      <PhotoField photos={draft.photos} adding={adding} onRemove={handleRemove} />
      {photoMoment && (
        <Footnote>{t('photos.gaveTime', { when: words.dayAndTime(photoMoment) })}</Footnote>
      )}
      {lacksPlace && <Footnote>{t('photos.hasNoPlace')}</Footnote>}
      <PhotoFoods form={form} readings={readings} />
    </View>
  );
}
