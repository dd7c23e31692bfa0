import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Photo } from '@/domain/photo';
import { useServices } from '../../providers/ServicesContext';

interface StoredPictureProps {
  photo: Photo;
  /** Uncropped and with every pixel, so that it can be zoomed. */
  isWhole?: boolean;
}

/** Fills its parent, which carries the label. What lies under it shows if the file is missing. */
export function StoredPicture({ photo, isWhole }: StoredPictureProps): ReactElement {
  const { photos } = useServices();
  return (
    <Image
      alt=""
      source={{ uri: photos.uriOf(photo.fileName) }}
      recyclingKey={photo.id}
      contentFit={isWhole ? 'contain' : 'cover'}
      allowDownscaling={!isWhole}
      // A copy in the disk cache would outlive the photo.
      cachePolicy="memory"
      style={StyleSheet.absoluteFill}
    />
  );
}
