import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme/tokens';
import { TextButton } from './TextButton';

interface CancellableProps extends PropsWithChildren {
  onCancel: () => void;
}

/** The progress of slow work, with Cancel beside it. */
export function Cancellable({ onCancel, children }: CancellableProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <View style={styles.progress}>{children}</View>
      <TextButton label={t('common.cancel')} onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  progress: { flex: 1 },
});
