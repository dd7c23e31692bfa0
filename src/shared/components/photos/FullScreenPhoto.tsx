import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Photo } from '@/domain/photo';
import { GlyphButton } from '../../atoms/GlyphButton';
import { Text } from '../../atoms/Text';
import { themedStyles } from '../../theme/themed';
import { space } from '../../theme/tokens';
import { PinchToZoom } from './PinchToZoom';
import { StoredPicture } from './StoredPicture';

interface FullScreenPhotoProps {
  photo: Photo;
  number: number;
  onClose: () => void;
}

/** A modal rather than a route, because its photo may not be in the diary yet. */
export function FullScreenPhoto({ photo, number, onClose }: FullScreenPhotoProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      {/* On Android a modal is a window of its own, outside the app's gesture root. */}
      <GestureHandlerRootView
        style={[styles.page, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <View style={styles.head} onAccessibilityEscape={onClose}>
          <GlyphButton icon="close" label={t('photos.close')} onPress={onClose} />
          <Text role="heading" size="heading" isStrong isTight>
            {t('photos.numbered', { number })}
          </Text>
        </View>
        <PinchToZoom>
          <StoredPicture photo={photo} isWhole />
        </PinchToZoom>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
  },
}));
