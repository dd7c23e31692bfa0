import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '@/shared/atoms/Card';
import { GroupHeading } from '@/shared/components/page/GroupHeading';
import { MenuRow } from '@/shared/components/rows/MenuRow';
import { useLastBackupWords } from '@/shared/hooks/useLastBackupWords';

export function YourDataRows(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const lastBackup = useLastBackupWords();

  return (
    <>
      <GroupHeading title={t('settings.yourData')} />
      <RowCard>
        <MenuRow
          icon="document-text-outline"
          title={t('settings.report')}
          onPress={() => router.navigate('/report')}
        />
        <MenuRow
          icon="code-slash-outline"
          title={t('backup.json.title')}
          onPress={() => router.navigate('/export')}
        />
        <MenuRow
          icon="archive-outline"
          title={t('backup.zip.title')}
          detail={lastBackup}
          onPress={() => router.navigate('/backup')}
        />
        <MenuRow
          icon="trash-outline"
          title={t('backup.erase.title')}
          onPress={() => router.navigate('/erase')}
        />
      </RowCard>
    </>
  );
}
