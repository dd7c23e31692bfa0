import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BlankSlate } from '@/shared/components/page/BlankSlate';

interface NothingFoundProps {
  query: string;
}

export function NothingFound({ query }: NothingFoundProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const text = query.trim();

  return (
    <BlankSlate
      icon="search-outline"
      title={t('meals.search.nothing', { query: text })}
      hint={t('foods.noMatch.hint')}
      action={{
        label: t('meals.search.logIt'),
        onPress: () => router.navigate({ pathname: '/meal/new', params: { text } }),
      }}
    />
  );
}
