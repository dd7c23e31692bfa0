import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { LoggedFood } from '@/diary/foods/loggedFoods';
import { readFoodMealPage } from '@/diary/meals/readFoodMeals';
import { readFoodMap } from '@/diary/patterns/readFoodMap';
import { CardSlice } from '@/shared/atoms/Card';
import { Footnote } from '@/shared/atoms/Footnote';
import { DatedMealRow } from '@/shared/components/entries/DatedMealRow';
import { FoodEvidence } from '@/shared/components/map/FoodEvidence';
import { GroupHeading } from '@/shared/components/page/GroupHeading';
import { pageStyles } from '@/shared/components/page/PageScroll';
import { useDiaryPages } from '@/shared/hooks/useDiaryPages';
import { useDiaryQuery } from '@/shared/hooks/useDiaryQuery';

interface FoodMealsProps {
  food: LoggedFood;
}

/** What followed a food, over every meal that holds it. */
export function FoodMeals({ food }: FoodMealsProps): ReactElement {
  const { t } = useTranslation();
  const map = useDiaryQuery(readFoodMap);
  const { entries, readMore } = useDiaryPages(readFoodMealPage, food.id);

  return (
    <FlashList
      data={entries}
      keyExtractor={(meal) => meal.id}
      renderItem={({ item, index }) => (
        <CardSlice isFirst={index === 0} isLast={index === food.mealCount - 1}>
          <DatedMealRow meal={item} />
        </CardSlice>
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={pageStyles.content}
      ListHeaderComponent={
        <View>
          <FoodEvidence map={map} foodId={food.id} />
          <Footnote>{t('common.timingNotCause')}</Footnote>
          <GroupHeading
            title={t('foods.everyMeal')}
            summary={t('foods.mealCount', { count: food.mealCount })}
          />
        </View>
      }
      onEndReached={readMore}
    />
  );
}
