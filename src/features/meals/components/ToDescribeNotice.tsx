import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { readIdsToDescribe } from '@/diary/meals/readMeals';
import { RowCard } from '@/shared/atoms/Card';
import { MenuRow } from '@/shared/components/rows/MenuRow';
import { useDiaryQuery } from '@/shared/hooks/useDiaryQuery';
import { space } from '@/shared/theme/tokens';

/** Counts the meals that are only a photo so far, and opens the oldest. */
export function ToDescribeNotice(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const ids = useDiaryQuery(readIdsToDescribe);

  if (ids.length === 0) return null;
  return (
    <View style={styles.notice}>
      <RowCard>
        <MenuRow
          icon="camera-outline"
          title={t('meals.toDescribe', { count: ids.length })}
          detail={t('meals.toDescribeDetail')}
          onPress={() => router.navigate({ pathname: '/meal/[id]', params: { id: ids[0] } })}
        />
      </RowCard>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingTop: space.lg },
});
