import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';
import type { Photo } from '@/domain/photo';
import { Icon } from '../../atoms/Icon';
import { Text } from '../../atoms/Text';
import { Touchable } from '../../atoms/Touchable';
import { themedStyles } from '../../theme/themed';
import { radius, space, TOUCH_SIZE } from '../../theme/tokens';
import { StoredPicture } from './StoredPicture';

/** As tall as two dashed buttons, which stand beside the first photo. */
export const TILE_SIZE = 112;

interface PhotoTileProps {
  photo: Photo;
  number: number;
  /** A covered photo is not drawn at all, since even a blur shows too much. */
  isCovered: boolean;
  /** Gives it its width. */
  style: ViewStyle;
  onPress: () => void;
  onRemove: () => void;
}

export function PhotoTile({
  photo,
  number,
  isCovered,
  style,
  onPress,
  onRemove,
}: PhotoTileProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={style}>
      <Touchable
        label={t(isCovered ? 'photos.uncover' : 'photos.view', { number })}
        style={styles.tile}
        onPress={onPress}
      >
        <Icon name={isCovered ? 'eye-off-outline' : 'image-outline'} size={24} tone="muted" />
        {isCovered ? (
          <Text size="caption" tone="muted" isTight>
            {t('photos.covered')}
          </Text>
        ) : (
          <StoredPicture photo={photo} />
        )}
      </Touchable>
      <Touchable label={t('photos.remove', { number })} style={styles.corner} onPress={onRemove}>
        <View style={styles.cross}>
          <Icon name="close" size={16} tone="onInk" />
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  tile: {
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    overflow: 'hidden',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.well,
  },
  corner: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignItems: 'flex-end',
    padding: space.xs,
  },
  cross: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: palette.ink,
  },
}));
