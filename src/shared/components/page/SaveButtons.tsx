import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../atoms/Button';
import { space } from '../../theme/tokens';

interface SaveButtonsProps {
  onSave: () => void;
  /** Left out for an entry that is not in the diary yet. */
  onDelete?: () => void;
}

/** The footer of an entry's form. */
export function SaveButtons({ onSave, onDelete }: SaveButtonsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.buttons}>
      {onDelete && <Button label={t('common.delete')} look="outlined" onPress={onDelete} />}
      <Button label={t('common.save')} style={styles.save} onPress={onSave} />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: space.sm },
  save: { flex: 1 },
});
