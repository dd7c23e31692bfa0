import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../atoms/Button';
import { useBackButton } from '../../hooks/useBackButton';
import { space } from '../../theme/tokens';
import { ActionFooter } from '../page/ActionFooter';
import { useCoverPage } from '../sheet/SheetHost';

interface AddingPhotoBarProps {
  onCancel: () => void;
}

/** Covers a form while a photo downloads or shrinks, so that it cannot be saved without it. */
export function AddingPhotoBar({ onCancel }: AddingPhotoBarProps): ReactElement {
  const { t } = useTranslation();
  useBackButton(onCancel);
  useCoverPage();

  return (
    <View aria-modal collapsable={false} style={[StyleSheet.absoluteFill, styles.cover]}>
      <ActionFooter>
        <View style={styles.buttons}>
          <Button label={t('common.cancel')} look="outlined" onPress={onCancel} />
          <Button isBusy label={t('photos.adding')} style={styles.busy} onPress={onCancel} />
        </View>
      </ActionFooter>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { justifyContent: 'flex-end' },
  buttons: { flexDirection: 'row', gap: space.sm },
  busy: { flex: 1 },
});
