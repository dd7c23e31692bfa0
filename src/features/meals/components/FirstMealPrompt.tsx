import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RowCard } from '@/shared/atoms/Card';
import { BlankSlate } from '@/shared/components/page/BlankSlate';
import { FactRow } from '@/shared/components/rows/FactRow';

const FACTS = [
  { name: 'private', icon: 'lock-closed-outline' },
  { name: 'backup', icon: 'archive-outline' },
  { name: 'timing', icon: 'time-outline' },
] as const;

/** There is no tour, so the first empty screen says the three things that a new user must know. */
export function FirstMealPrompt(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <View>
      <BlankSlate
        icon="restaurant-outline"
        title={t('meals.empty.title')}
        hint={t('meals.empty.hint')}
        action={{ label: t('meals.empty.action'), onPress: () => router.navigate('/meal/new') }}
      />
      <RowCard>
        {FACTS.map(({ name, icon }) => (
          <FactRow
            key={name}
            icon={icon}
            title={t(`meals.empty.${name}`)}
            detail={t(`meals.empty.${name}Detail`)}
          />
        ))}
      </RowCard>
    </View>
  );
}
