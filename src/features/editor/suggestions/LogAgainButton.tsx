import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Meal } from '@/domain/meal';
import { Chip } from '@/shared/atoms/Chip';
import { space, TOUCH_SIZE } from '@/shared/theme/tokens';

interface LogAgainButtonProps {
  meal: Meal;
}

/** The new meal takes this editor's place, so that Save goes back to the list. */
export function LogAgainButton({ meal }: LogAgainButtonProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();

  if (meal.status === 'toDescribe') return null;
  return (
    <View style={styles.room}>
      <Chip
        icon="repeat"
        text={t('suggestions.again.title')}
        onPress={() => router.replace({ pathname: '/meal/new', params: { again: meal.id } })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  room: { minHeight: TOUCH_SIZE, justifyContent: 'center', paddingRight: space.md },
});
