import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FIRST_MEAL_COUNT, searchDiary } from '@/diary/meals/searchDiary';
import { readFoodMap } from '@/diary/patterns/readFoodMap';
import { CardSlice } from '@/shared/atoms/Card';
import { DatedMealRow } from '@/shared/components/entries/DatedMealRow';
import { ListedFoodRow } from '@/shared/components/foods/ListedFoodRow';
import { GroupHeading } from '@/shared/components/page/GroupHeading';
import { pageStyles } from '@/shared/components/page/PageScroll';
import { useBackButton } from '@/shared/hooks/useBackButton';
import { useDiaryQuery } from '@/shared/hooks/useDiaryQuery';
import { foundItems, type FoundItem } from '../foundItems';
import { NothingFound } from './NothingFound';

/** So few foods at first that the meals below them are in view. */
const FIRST_LIMITS = { foods: 3, meals: FIRST_MEAL_COUNT };

interface FoundListProps {
  query: string;
  onBack: () => void;
}

export function FoundList({ query, onBack }: FoundListProps): ReactElement {
  const { t } = useTranslation();
  const [widened, setWidened] = useState({ query, ...FIRST_LIMITS });
  const limits = widened.query === query ? widened : { query, ...FIRST_LIMITS };
  const { foods, meals, mealCount } = useDiaryQuery(searchDiary, query, limits.meals);
  const map = useDiaryQuery(readFoodMap);
  const list = useRef<FlashListRef<FoundItem>>(null);
  useBackButton(onBack);

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  const showAllFoods = {
    label: t('meals.search.showAll', { total: foods.length }),
    onPress: () => setWidened({ ...limits, foods: Infinity }),
  };

  function handleEndReached(): void {
    if (meals.length === limits.meals) setWidened({ ...limits, meals: 2 * limits.meals });
  }

  function renderItem({ item }: { item: FoundItem }): ReactElement {
    switch (item.kind) {
      case 'foodsHeading':
        return (
          <GroupHeading
            title={t('meals.search.foods')}
            action={foods.length > limits.foods ? showAllFoods : undefined}
          />
        );
      case 'mealsHeading':
        return (
          <GroupHeading
            title={t('meals.search.meals')}
            summary={t('foods.mealCount', { count: mealCount })}
          />
        );
      default:
        return (
          <CardSlice isFirst={item.isFirst} isLast={item.isLast}>
            {item.kind === 'food' ? (
              <ListedFoodRow listed={item.listed} map={map} />
            ) : (
              <DatedMealRow meal={item.meal} />
            )}
          </CardSlice>
        );
    }
  }

  return (
    <FlashList
      ref={list}
      data={foundItems(foods.slice(0, limits.foods), meals)}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.kind}
      renderItem={renderItem}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={pageStyles.content}
      ListEmptyComponent={<NothingFound query={query} />}
      onEndReached={handleEndReached}
    />
  );
}
