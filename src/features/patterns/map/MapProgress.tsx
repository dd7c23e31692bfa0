import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CHART_MINIMUM, LIST_MINIMUM, type FoodMap } from '@/domain/map/foodMap';
import { nearestFoods } from '@/domain/map/mapViews';
import { ProgressBar } from '@/shared/atoms/ProgressBar';
import { BlankSlate } from '@/shared/components/page/BlankSlate';
import { space } from '@/shared/theme/tokens';

const MEALS_NEEDED = { list: LIST_MINIMUM, chart: CHART_MINIMUM };

interface MapProgressProps {
  map: FoodMap;
  view: keyof typeof MEALS_NEEDED;
}

/** An empty List or Chart, and the foods that are on their way to it. */
export function MapProgress({ map, view }: MapProgressProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const needed = MEALS_NEEDED[view];

  return (
    <BlankSlate
      icon="analytics-outline"
      title={t('map.empty.title')}
      hint={t('map.empty.hint')}
      action={{ label: t('common.addMeal'), onPress: () => router.navigate('/meal/new') }}
    >
      {nearestFoods(map).map(({ food, followed }) => (
        <View key={food.id} style={styles.progress}>
          <ProgressBar
            label={t(`map.empty.${view}`, { name: food.name, followed, needed })}
            share={followed / needed}
          />
        </View>
      ))}
    </BlankSlate>
  );
}

const styles = StyleSheet.create({
  progress: { alignSelf: 'stretch', paddingVertical: space.xs },
});
