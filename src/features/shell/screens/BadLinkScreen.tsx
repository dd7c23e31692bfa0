import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TroublePage } from '@/shared/components/page/TroublePage';

export default function BadLinkScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <TroublePage
      icon="link-outline"
      title={t('shell.badLink.title')}
      hint={t('shell.badLink.hint')}
      action={{ label: t('shell.badLink.action'), onPress: () => router.replace('/') }}
    />
  );
}
