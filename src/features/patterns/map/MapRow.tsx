import type { ReactElement } from 'react';
import type { FoodStat } from '@/domain/map/foodMap';
import { CardSlice } from '@/shared/atoms/Card';
import { FoodStandingRow } from '@/shared/components/map/FoodStandingRow';
import { TypeDots } from '@/shared/components/map/TypeDots';
import { useOpenFood } from '@/shared/hooks/useOpenFood';

interface MapRowProps {
  stat: FoodStat;
  isLast: boolean;
}

export function MapRow({ stat, isLast }: MapRowProps): ReactElement {
  const openFood = useOpenFood();
  return (
    <CardSlice isFirst={false} isLast={isLast}>
      <FoodStandingRow stat={stat} onPress={() => openFood(stat.food.id)}>
        <TypeDots stat={stat} />
      </FoodStandingRow>
    </CardSlice>
  );
}
