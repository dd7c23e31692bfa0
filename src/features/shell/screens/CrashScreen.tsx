import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TroublePage } from '@/shared/components/page/TroublePage';

export default function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TroublePage
      icon="alert-circle-outline"
      title={t('shell.crashed.title')}
      hint={t('shell.crashed.hint')}
      action={{ label: t('common.tryAgain'), onPress: retry }}
    />
  );
}
