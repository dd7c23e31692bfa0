import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { previewRestore, restoreDiary } from '@/diary/backup/restoreDiary';
import { Footnote } from '@/shared/atoms/Footnote';
import { GroupHeading } from '@/shared/components/page/GroupHeading';
import { PageScroll } from '@/shared/components/page/PageScroll';
import { PushedPage } from '@/shared/components/page/PushedPage';
import { useDiary } from '@/shared/providers/DiaryContext';
import { useServices } from '@/shared/providers/ServicesContext';
import { useSlowWork } from '@/shared/hooks/useSlowWork';
import type { PickedBackup } from '../pickBackup';
import { PreviewCard } from './PreviewCard';
import { RestoredPage } from './RestoredPage';
import { WorkFooter } from './WorkFooter';

interface ChosenBackupPageProps {
  backup: PickedBackup;
  onChooseAnother: () => void;
}

export function ChosenBackupPage({ backup, onChooseAnother }: ChosenBackupPageProps): ReactElement {
  const { t } = useTranslation();
  const diary = useDiary();
  const { photos } = useServices();
  const [preview] = useState(() => previewRestore(diary, photos, backup));
  const restoring = useSlowWork((watcher) => restoreDiary(diary, photos, backup, watcher));

  useEffect(() => () => backup.discard(), [backup]);

  if (restoring.state.step === 'done') return <RestoredPage restored={restoring.state.result} />;

  const chooseAnother = { label: t('backup.restore.chooseAnother'), onPress: onChooseAnother };
  const footer = (
    <WorkFooter
      work={restoring}
      action={t('backup.restore.action')}
      working={t('backup.restore.working')}
      failed={t('backup.restore.failed')}
    />
  );

  return (
    <PushedPage title={t('backup.restore.title')} footer={footer}>
      <PageScroll>
        <GroupHeading
          title={t('backup.restore.inFile')}
          action={restoring.state.step === 'working' ? undefined : chooseAnother}
        />
        <PreviewCard preview={preview} />
        <Footnote>{t('backup.restore.addsDetail')}</Footnote>
      </PageScroll>
    </PushedPage>
  );
}
