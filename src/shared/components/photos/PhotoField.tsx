import { Portal } from '@gorhom/portal';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View, type ViewStyle } from 'react-native';
import { PHOTO_LIMIT, type Photo } from '@/domain/photo';
import { DashedButton } from '../../atoms/DashedButton';
import { space } from '../../theme/tokens';
import { GroupHeading } from '../page/GroupHeading';
import { AddingPhotoBar } from './AddingPhotoBar';
import { FullScreenPhoto } from './FullScreenPhoto';
import { PhotoProblemLine } from './PhotoProblemLine';
import { PhotoTile, TILE_SIZE } from './PhotoTile';
import type { PhotoAdding } from './usePhotoAdding';

interface PhotoFieldProps {
  photos: Photo[];
  adding: PhotoAdding;
  /** Each photo stays covered until it is tapped. */
  isDiscreet?: boolean;
  onRemove: (photo: Photo) => void;
}

/** An entry's photos under their heading, and the two ways to add one. */
export function PhotoField({
  photos,
  adding,
  isDiscreet = false,
  onRemove,
}: PhotoFieldProps): ReactElement {
  const { t } = useTranslation();
  const [uncoveredIds, setUncoveredIds] = useState<string[]>([]);
  const [viewed, setViewed] = useState<{ photo: Photo; number: number }>();
  const isCovered = ({ id }: Photo): boolean => isDiscreet && !uncoveredIds.includes(id);
  const canCover = isDiscreet && !photos.every(isCovered);
  const count = t('photos.count', { number: photos.length, limit: PHOTO_LIMIT });

  function handlePress(photo: Photo, number: number): void {
    if (isCovered(photo)) return setUncoveredIds([...uncoveredIds, photo.id]);
    Keyboard.dismiss();
    setViewed({ photo, number });
  }

  return (
    <View>
      <GroupHeading
        title={t('photos.title')}
        summary={photos.length > 1 && !canCover ? count : undefined}
        action={
          canCover ? { label: t('photos.cover'), onPress: () => setUncoveredIds([]) } : undefined
        }
      />
      <View style={styles.row}>
        {photos.map((photo, index) => (
          <PhotoTile
            key={photo.id}
            photo={photo}
            number={index + 1}
            isCovered={isCovered(photo)}
            style={tileAmong(photos.length)}
            onPress={() => handlePress(photo, index + 1)}
            onRemove={() => onRemove(photo)}
          />
        ))}
        {photos.length < PHOTO_LIMIT && (
          <View style={photos.length === 1 ? styles.beside : [styles.row, styles.below]}>
            <DashedButton
              icon="camera-outline"
              label={t('photos.camera')}
              onPress={() => adding.add('camera')}
            />
            <DashedButton
              icon="images-outline"
              label={t('photos.library')}
              onPress={() => adding.add('library')}
            />
          </View>
        )}
      </View>
      <PhotoProblemLine problem={adding.problem} />
      {adding.isBusy && (
        <Portal>
          <AddingPhotoBar onCancel={adding.stop} />
        </Portal>
      )}
      {viewed && <FullScreenPhoto {...viewed} onClose={() => setViewed(undefined)} />}
    </View>
  );
}

/** Several photos fill their rows, on a phone of any width. */
function tileAmong(count: number): ViewStyle {
  if (count === 1) return styles.square;
  return count === 3 ? styles.third : styles.half;
}

// Widths, because a phone keeps a mounted view's old flex basis when its style changes.
const styles = StyleSheet.create({
  square: { width: TILE_SIZE },
  half: { flexGrow: 1, width: '40%' },
  third: { flexGrow: 1, width: '30%' },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  beside: { flexGrow: 1, width: 0, gap: space.sm },
  below: { width: '100%' },
});
