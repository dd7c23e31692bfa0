import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { readMealPage } from '@/diary/meals/readMeals';
import { useDiaryPages } from '@/shared/hooks/useDiaryPages';
import { GUTTER } from '@/shared/theme/tokens';
import { mealListItems, type MealListItem } from '../mealListItems';
import { ADD_BUTTON_CLEARANCE } from './AddMealButton';
import { FirstMealPrompt } from './FirstMealPrompt';
import { MealDayHeading } from './MealDayHeading';
import { SittingCard } from './SittingCard';
import { ToDescribeNotice } from './ToDescribeNotice';

export function MealList(): ReactElement {
  const { entries, readMore } = useDiaryPages(readMealPage);
  const list = useRef<FlashListRef<MealListItem>>(null);
  useScrollToTop(list);

  return (
    <FlashList
      ref={list}
      data={mealListItems(entries)}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.kind}
      renderItem={({ item }) =>
        item.kind === 'day' ? (
          <MealDayHeading day={item.day} />
        ) : (
          <SittingCard sitting={item.sitting} />
        )
      }
      // Holding the old rows in place would leave a new meal above the top edge.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={ToDescribeNotice}
      ListEmptyComponent={FirstMealPrompt}
      onEndReached={readMore}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingBottom: ADD_BUTTON_CLEARANCE },
});
