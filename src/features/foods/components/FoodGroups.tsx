import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { readFoodMap } from '@/diary/patterns/readFoodMap';
import { RECENT_DAYS } from '@/domain/foods/ranking';
import { CardSlice } from '@/shared/atoms/Card';
import { Footnote } from '@/shared/atoms/Footnote';
import { ListedFoodRow } from '@/shared/components/foods/ListedFoodRow';
import { GroupHeading } from '@/shared/components/page/GroupHeading';
import { pageStyles } from '@/shared/components/page/PageScroll';
import { useDiaryQuery } from '@/shared/hooks/useDiaryQuery';
import type { GroupedFood } from '../groupedFoods';

interface FoodGroupsProps {
  rows: GroupedFood[];
}

export function FoodGroups({ rows }: FoodGroupsProps): ReactElement {
  const { t } = useTranslation();
  const map = useDiaryQuery(readFoodMap);

  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => row.listed.food.id}
      renderItem={({ item: { listed, group, groupSize, position } }) => (
        <View>
          {position === 0 && (
            <GroupHeading
              title={t(`foods.group.${group}`, { days: RECENT_DAYS })}
              summary={t('foods.foodCount', { count: groupSize })}
            />
          )}
          <CardSlice isFirst={position === 0} isLast={position === groupSize - 1}>
            <ListedFoodRow listed={listed} map={map} />
          </CardSlice>
        </View>
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={pageStyles.content}
      ListFooterComponent={<Footnote>{t('common.timingNotCause')}</Footnote>}
    />
  );
}
