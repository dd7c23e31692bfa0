import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '@/shared/atoms/Card';
import { PageScroll } from '@/shared/components/page/PageScroll';
import { TabPage } from '@/shared/components/page/TabPage';
import { MenuRow } from '@/shared/components/rows/MenuRow';
import { AboutRows } from '../components/AboutRows';
import { HealthAccess } from '../components/HealthAccess';
import { LanguageChoice } from '../components/LanguageChoice';
import { SendingFeatures } from '../components/SendingFeatures';
import { YourDataRows } from '../components/YourDataRows';

export default function SettingsTabScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <TabPage title={t('shell.tabs.settings')}>
      <PageScroll>
        <RowCard>
          <MenuRow
            icon="lock-closed-outline"
            title={t('settings.private.title')}
            detail={t('settings.private.detail')}
            onPress={() => router.navigate('/privacy')}
          />
        </RowCard>
        <YourDataRows />
        <LanguageChoice />
        <SendingFeatures />
        <HealthAccess />
        <AboutRows />
      </PageScroll>
    </TabPage>
  );
}
