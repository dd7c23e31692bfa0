import type { ReactNode } from 'react';
import type { FoodMap } from '@/domain/map/foodMap';
import { Card } from '../../atoms/Card';
import { StandingBadge } from './StandingBadge';

interface FoodEvidenceProps {
  map: FoodMap;
  foodId: string;
}

export function FoodEvidence({ map, foodId }: FoodEvidenceProps): ReactNode {
  const stat = map.stats.get(foodId);
  return (
    stat && (
      <Card>
        <StandingBadge stat={stat} />
      </Card>
    )
  );
}
