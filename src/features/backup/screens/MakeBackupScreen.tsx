import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { readTally } from '@/diary/backup/readDiaryCopy';
import { shareAsZip } from '@/diary/backup/shareDiary';
import { RowCard } from '@/shared/atoms/Card';
import { ErrorLine } from '@/shared/atoms/ErrorLine';
import { Footnote } from '@/shared/atoms/Footnote';
import { Text } from '@/shared/atoms/Text';
import { GroupHeading } from '@/shared/components/page/GroupHeading';
import { PageScroll } from '@/shared/components/page/PageScroll';
import { PushedPage } from '@/shared/components/page/PushedPage';
import { FactRow } from '@/shared/components/rows/FactRow';
import { MenuRow } from '@/shared/components/rows/MenuRow';
import { useDiaryQuery } from '@/shared/hooks/useDiaryQuery';
import { useLastBackupWords } from '@/shared/hooks/useLastBackupWords';
import { useDiary } from '@/shared/providers/DiaryContext';
import { useServices } from '@/shared/providers/ServicesContext';
import { useSettings } from '@/shared/store/ambient';
import { TallyCard } from '../components/TallyCard';
import { WorkFooter } from '../components/WorkFooter';
import { useSlowWork } from '@/shared/hooks/useSlowWork';

export default function MakeBackupScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const diary = useDiary();
  const services = useServices();
  const tally = useDiaryQuery(readTally);
  const { lastBackupAt } = useSettings();
  const lastBackup = useLastBackupWords();
  const sharing = useSlowWork((watcher) => shareAsZip(diary, services, watcher));
  const missingPhotos = sharing.state.step === 'done' ? sharing.state.result.missingPhotos : 0;

  const footer = (
    <>
      {missingPhotos > 0 && (
        <ErrorLine message={t('backup.zip.missingPhotos', { count: missingPhotos })} />
      )}
      <WorkFooter
        work={sharing}
        action={t('backup.zip.action')}
        working={t('backup.making')}
        failed={t('backup.notMade')}
      />
    </>
  );

  return (
    <PushedPage title={t('backup.zip.title')} footer={footer}>
      <PageScroll>
        <GroupHeading title={t('backup.onThisPhone')} />
        <TallyCard tally={tally}>
          <Text isStrong>{lastBackup}</Text>
          {lastBackupAt !== null && (
            <Text size="caption" tone="muted">
              {t('backup.zip.madeDetail')}
            </Text>
          )}
        </TallyCard>
        <GroupHeading title={t('backup.zip.haveOne')} />
        <RowCard>
          <MenuRow
            icon="download-outline"
            title={t('backup.restore.title')}
            detail={t('backup.restore.detail')}
            onPress={() => router.navigate('/restore')}
          />
        </RowCard>
        <GroupHeading title={t('backup.zip.about')} />
        <RowCard>
          <FactRow
            icon="archive-outline"
            title={t('backup.zip.whole')}
            detail={t('backup.zip.wholeDetail')}
          />
          <FactRow
            icon="laptop-outline"
            title={t('backup.zip.elsewhere')}
            detail={t('backup.zip.elsewhereDetail')}
          />
        </RowCard>
        <Footnote>{t('backup.unlocked')}</Footnote>
      </PageScroll>
    </PushedPage>
  );
}
