import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '@/shared/atoms/Card';
import { GroupHeading } from '@/shared/components/page/GroupHeading';
import { MenuRow } from '@/shared/components/rows/MenuRow';

export function YourDataRows(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <>
      <GroupHeading title={t('settings.yourData')} />
      <RowCard>
        <MenuRow
          icon="document-text-outline"
          title={t('settings.report')}
          onPress={() => router.navigate('/report')}
        />
      </RowCard>
    </>
  );
}
