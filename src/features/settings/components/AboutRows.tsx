import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '@/shared/atoms/Card';
import { Footnote } from '@/shared/atoms/Footnote';
import { GroupHeading } from '@/shared/components/page/GroupHeading';
import { MenuRow } from '@/shared/components/rows/MenuRow';
import { useServices } from '@/shared/providers/ServicesContext';

export function AboutRows(): ReactElement {
  const { t } = useTranslation();
  const { version } = useServices();
  const router = useRouter();

  return (
    <>
      <GroupHeading title={t('settings.about')} summary={t('settings.version', { version })} />
      <RowCard>
        <MenuRow
          icon="flash-outline"
          title={t('settings.shortcuts')}
          onPress={() => router.navigate('/shortcuts')}
        />
        <MenuRow
          icon="ribbon-outline"
          title={t('settings.licences.title')}
          onPress={() => router.navigate('/licences')}
        />
      </RowCard>
      <Footnote>{t('settings.disclaimer')}</Footnote>
    </>
  );
}
