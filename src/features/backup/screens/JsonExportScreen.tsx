import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { readTally } from '@/diary/backup/readDiaryCopy';
import { shareAsJson } from '@/diary/backup/shareDiary';
import { RowCard } from '@/shared/atoms/Card';
import { Footnote } from '@/shared/atoms/Footnote';
import { GroupHeading } from '@/shared/components/page/GroupHeading';
import { PageScroll } from '@/shared/components/page/PageScroll';
import { PushedPage } from '@/shared/components/page/PushedPage';
import { FactRow } from '@/shared/components/rows/FactRow';
import { useDiaryQuery } from '@/shared/hooks/useDiaryQuery';
import { useDiary } from '@/shared/providers/DiaryContext';
import { useServices } from '@/shared/providers/ServicesContext';
import { TallyCard } from '../components/TallyCard';
import { WorkFooter } from '../components/WorkFooter';
import { useSlowWork } from '@/shared/hooks/useSlowWork';

export default function JsonExportScreen(): ReactElement {
  const { t } = useTranslation();
  const diary = useDiary();
  const services = useServices();
  const tally = useDiaryQuery(readTally);
  const sharing = useSlowWork((watcher) => shareAsJson(diary, services, watcher));

  const footer = (
    <WorkFooter
      work={sharing}
      action={t('backup.json.title')}
      working={t('backup.making')}
      failed={t('backup.notMade')}
    />
  );

  return (
    <PushedPage title={t('backup.json.title')} footer={footer}>
      <PageScroll>
        <GroupHeading title={t('backup.onThisPhone')} />
        <TallyCard tally={tally} />
        <GroupHeading title={t('backup.json.about')} />
        <RowCard>
          <FactRow
            icon="code-slash-outline"
            title={t('backup.json.holds')}
            detail={t('backup.json.holdsDetail')}
          />
          <FactRow
            icon="image-outline"
            title={t('backup.json.noPhotos')}
            detail={t('backup.json.noPhotosDetail')}
          />
        </RowCard>
        <Footnote>{t('backup.unlocked')}</Footnote>
      </PageScroll>
    </PushedPage>
  );
}
