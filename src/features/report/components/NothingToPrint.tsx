import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BlankSlate } from '@/shared/components/page/BlankSlate';

interface NothingToPrintProps {
  isDiaryEmpty: boolean;
  onWholeDiary: () => void;
}

export function NothingToPrint({ isDiaryEmpty, onWholeDiary }: NothingToPrintProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();

  return isDiaryEmpty ? (
    <BlankSlate
      icon="document-text-outline"
      title={t('report.emptyDiary.title')}
      hint={t('report.emptyDiary.hint')}
      action={{ label: t('common.addMeal'), onPress: () => router.navigate('/meal/new') }}
    />
  ) : (
    <BlankSlate
      icon="calendar-clear-outline"
      title={t('report.emptyPeriod.title')}
      hint={t('report.emptyPeriod.hint')}
      action={{ label: t('report.emptyPeriod.action'), onPress: onWholeDiary }}
    />
  );
}
