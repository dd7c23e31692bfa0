import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FoodStat } from '@/domain/map/foodMap';
import { countsLine } from '@/i18n/mapWords';
import { RowCard } from '@/shared/atoms/Card';
import { Touchable } from '@/shared/atoms/Touchable';
import { StandingBadge } from '@/shared/components/map/StandingBadge';
import { RowLayout } from '@/shared/components/rows/RowLayout';
import { spokenRow } from '@/shared/components/rows/spokenRow';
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
          <Touchable
            key={stat.food.id}
            label={spokenRow(stat.food.name, countsLine(t, stat))}
            onPress={() => onChoose(stat)}
          >
            <RowLayout title={stat.food.name} detail={countsLine(t, stat)}>
              <StandingBadge stat={stat} />
            </RowLayout>
          </Touchable>
        ))}
      </RowCard>
    </Sheet>
  );
}
