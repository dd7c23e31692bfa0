import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/shared/atoms/Button';
import { ErrorLine } from '@/shared/atoms/ErrorLine';
import { ProgressBar } from '@/shared/atoms/ProgressBar';
import { TextButton } from '@/shared/atoms/TextButton';
import { space } from '@/shared/theme/tokens';
import { faultWords } from '../faultWords';
import type { SlowWork } from '../hooks/useSlowWork';

interface WorkFooterProps {
  work: SlowWork<unknown>;
  action: string;
  working: string;
  failed: string;
}

/** The button that starts slow work, under its progress or what went wrong. */
export function WorkFooter({ work, action, working, failed }: WorkFooterProps): ReactElement {
  const { t } = useTranslation();
  const { state, start, cancel } = work;

  return (
    <>
      {state.step === 'working' && (
        <View style={styles.working}>
          <View style={styles.bar}>
            <ProgressBar label={working} share={state.share} />
          </View>
          <TextButton label={t('common.cancel')} onPress={cancel} />
        </View>
      )}
      {state.step === 'failed' && <ErrorLine message={faultWords(t, state.error) ?? failed} />}
      <Button label={action} isBusy={state.step === 'working'} onPress={start} />
    </>
  );
}

const styles = StyleSheet.create({
  working: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  bar: { flex: 1 },
});
