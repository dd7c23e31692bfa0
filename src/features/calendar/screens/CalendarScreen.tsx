import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TabPage } from '@/shared/components/page/TabPage';

export default function CalendarScreen(): ReactElement {
  const { t } = useTranslation();
  return <TabPage title={t('shell.tabs.calendar')} />;
}
