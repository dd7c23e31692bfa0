import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Photo } from '@/domain/photo';
import { GlyphButton } from '../../atoms/GlyphButton';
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
      <GestureHandlerRootView style={styles.page} onAccessibilityEscape={onClose}>
        <View
          accessible
          role="img"
          aria-label={t('photos.numbered', { number })}
          style={styles.page}
        >
          <PinchToZoom>
            <StoredPicture photo={photo} isWhole />
          </PinchToZoom>
        </View>
        <GlyphButton
          icon="close"
          label={t('photos.close')}
          tone="onInk"
          style={[styles.close, { top: insets.top }]}
          onPress={onClose}
        />
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  close: { position: 'absolute', margin: space.md, backgroundColor: palette.ink },
}));
