import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FoodStat } from '@/domain/map/foodMap';
import { RowCard } from '@/shared/atoms/Card';
import { FoodStandingRow } from '@/shared/components/map/FoodStandingRow';
import { Sheet } from '@/shared/components/sheet/Sheet';

interface FoodChoiceSheetProps {
  stats: FoodStat[];
  onChoose: (stat: FoodStat) => void;
  onClose: () => void;
}

/** For a tap on dots that lie too close to tell apart. */
export function FoodChoiceSheet({ stats, onChoose, onClose }: FoodChoiceSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('map.chart.choose')} onClose={onClose}>
      <RowCard>
        {stats.map((stat) => (
          <FoodStandingRow key={stat.food.id} stat={stat} onPress={() => onChoose(stat)} />
        ))}
      </RowCard>
    </Sheet>
  );
}
