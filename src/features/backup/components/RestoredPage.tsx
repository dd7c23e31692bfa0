import { useRouter } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Restored } from '@/diary/backup/restoreDiary';
import { Button } from '@/shared/atoms/Button';
import { ErrorLine } from '@/shared/atoms/ErrorLine';
import { BlankSlate } from '@/shared/components/page/BlankSlate';
import { GroupHeading } from '@/shared/components/page/GroupHeading';
import { PageScroll } from '@/shared/components/page/PageScroll';
import { PushedPage } from '@/shared/components/page/PushedPage';
import { useServices } from '@/shared/providers/ServicesContext';
import { TallyCard } from './TallyCard';

interface RestoredPageProps {
  restored: Restored;
}

export function RestoredPage({ restored }: RestoredPageProps): ReactElement {
  const { t } = useTranslation();
  const { feedback } = useServices();
  const router = useRouter();
  const title = t('backup.restore.done');

  useEffect(() => {
    feedback.announce(title);
  }, [feedback, title]);

  return (
    <PushedPage
      title={t('backup.restore.title')}
      footer={<Button label={t('backup.restore.open')} onPress={() => router.dismissTo('/')} />}
    >
      <PageScroll>
        <BlankSlate icon="checkmark" title={title} hint={t('backup.restore.doneDetail')} />
        <GroupHeading title={t('backup.restore.added')} />
        <TallyCard tally={restored.added}>
          {restored.missingPhotos > 0 && (
            <ErrorLine
              message={t('backup.restore.lostPhotos', { count: restored.missingPhotos })}
            />
          )}
        </TallyCard>
      </PageScroll>
    </PushedPage>
  );
}
