import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { readLoggedPeriod } from '@/diary/days';
import { BlankSlate } from '@/shared/components/page/BlankSlate';
import { PageScroll } from '@/shared/components/page/PageScroll';
import { useDiaryQuery } from '@/shared/hooks/useDiaryQuery';
import { HabitInRange } from './HabitInRange';

export function HabitSegment(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const logged = useDiaryQuery(readLoggedPeriod);

  return (
    <PageScroll>
      {logged ? (
        <HabitInRange logged={logged} />
      ) : (
        <BlankSlate
          icon="analytics-outline"
          title={t('habit.empty.title')}
          hint={t('habit.empty.hint')}
          action={{ label: t('habit.empty.action'), onPress: () => router.navigate('/stool') }}
        />
      )}
    </PageScroll>
  );
}
