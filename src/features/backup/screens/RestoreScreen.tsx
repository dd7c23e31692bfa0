import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/atoms/Button';
import { RowCard } from '@/shared/atoms/Card';
import { ErrorLine } from '@/shared/atoms/ErrorLine';
import { BlankSlate } from '@/shared/components/page/BlankSlate';
import { PageScroll } from '@/shared/components/page/PageScroll';
import { PushedPage } from '@/shared/components/page/PushedPage';
import { FactRow } from '@/shared/components/rows/FactRow';
import { useServices } from '@/shared/providers/ServicesContext';
import { ChosenBackupPage } from '../components/ChosenBackupPage';
import { faultWords } from '../faultWords';
import { useSlowWork } from '@/shared/hooks/useSlowWork';
import { pickBackup } from '../pickBackup';

export default function RestoreScreen(): ReactElement {
  const { t } = useTranslation();
  const { files } = useServices();
  const { state, start: choose } = useSlowWork((watcher) => pickBackup(files, watcher));

  if (state.step === 'done') {
    return <ChosenBackupPage backup={state.result} onChooseAnother={choose} />;
  }

  const isOpening = state.step === 'working';
  const cause =
    state.step === 'failed' && (faultWords(t, state.error) ?? t('backup.faults.unread'));
  const footer = (
    <>
      {cause && <ErrorLine message={t('backup.restore.refused', { cause })} />}
      <Button
        label={isOpening ? t('backup.restore.opening') : t('backup.restore.choose')}
        isBusy={isOpening}
        onPress={choose}
      />
    </>
  );

  return (
    <PushedPage title={t('backup.restore.title')} footer={footer}>
      <PageScroll>
        <BlankSlate
          icon="download-outline"
          title={t('backup.restore.intro')}
          hint={t('backup.restore.introDetail')}
        />
        <RowCard>
          <FactRow
            icon="git-merge-outline"
            title={t('backup.restore.adds')}
            detail={t('backup.restore.addsDetail')}
          />
          <FactRow
            icon="lock-closed-outline"
            title={t('backup.restore.staysOff')}
            detail={t('backup.restore.staysOffDetail')}
          />
        </RowCard>
      </PageScroll>
    </PushedPage>
  );
}
