import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { changeSettings } from '@/diary/settings';
import { LANGUAGE_CHOICES } from '@/domain/settings';
import { Segments } from '@/shared/atoms/Segments';
import { GroupHeading } from '@/shared/components/page/GroupHeading';
import { useDiaryWrite } from '@/shared/hooks/useDiaryWrite';
import { useSettings } from '@/shared/store/ambient';

export function LanguageChoice(): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  const write = useDiaryWrite();

  return (
    <>
      <GroupHeading title={t('settings.language.title')} />
      <Segments
        label={t('settings.language.title')}
        options={LANGUAGE_CHOICES}
        value={settings.language}
        nameOf={(choice) => t(`settings.language.${choice}`)}
        onChange={(language) => write((diary) => changeSettings(diary, { language }))}
      />
    </>
  );
}
