import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MealWithFollower } from '@/domain/follower';
import { GUTTER } from '@/shared/theme/tokens';
import { mealListItems, type MealListItem } from '../mealListItems';
import { ADD_BUTTON_CLEARANCE } from './AddMealButton';
import { FirstMealPrompt } from './FirstMealPrompt';
import { FrequentFoods } from './FrequentFoods';
import { MealDayHeading } from './MealDayHeading';
import { SittingCard } from './SittingCard';
import { ToDescribeNotice } from './ToDescribeNotice';

interface MealListProps {
  meals: MealWithFollower[];
  onEndReached: () => void;
}

export function MealList({ meals, onEndReached }: MealListProps): ReactElement {
  const list = useRef<FlashListRef<MealListItem>>(null);
  useScrollToTop(list);

  // Seeing the new meal is the only sign that it was saved.
  const newestId = meals.at(0)?.id;
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [newestId]);

  return (
    <FlashList
      ref={list}
      data={mealListItems(meals)}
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
      ListHeaderComponent={
        <View>
          <FrequentFoods />
          <ToDescribeNotice />
        </View>
      }
      ListEmptyComponent={FirstMealPrompt}
      onEndReached={onEndReached}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingBottom: ADD_BUTTON_CLEARANCE },
});
