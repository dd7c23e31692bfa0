import { Portal } from '@gorhom/portal';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FoodMap, FoodStat } from '@/domain/map/foodMap';
import { chartedFoods } from '@/domain/map/mapViews';
import { Card } from '@/shared/atoms/Card';
import { Footnote } from '@/shared/atoms/Footnote';
import { LeadFigure } from '@/shared/components/page/LeadFigure';
import { PageScroll } from '@/shared/components/page/PageScroll';
import { useOpenFood } from '@/shared/hooks/useOpenFood';
import { FoodChoiceSheet } from './FoodChoiceSheet';
import { FoodScatter } from './FoodScatter';
import { MapGuideButton } from './MapGuide';
import { MapProgress } from './MapProgress';

interface MapChartProps {
  map: FoodMap;
  viewSwitch: ReactElement;
}

export function MapChart({ map, viewSwitch }: MapChartProps): ReactElement {
  const { t } = useTranslation();
  const openFood = useOpenFood();
  const stats = chartedFoods(map);
  const [choices, setChoices] = useState<FoodStat[]>();

  function handleChoice({ food }: FoodStat): void {
    setChoices(undefined);
    openFood(food.id);
  }

  return (
    <PageScroll>
      <Card>
        <LeadFigure
          caption={t('map.chart.caption')}
          figure={String(stats.length)}
          unit={t('map.chart.foods', { count: stats.length })}
        >
          {viewSwitch}
        </LeadFigure>
        {stats.length === 0 ? (
          <MapProgress map={map} view="chart" />
        ) : (
          <FoodScatter
            stats={stats}
            overall={map.overall}
            onTouch={(touched) =>
              touched.length === 1 ? handleChoice(touched[0]) : setChoices(touched)
            }
          />
        )}
      </Card>
      <Footnote>{t('common.timingNotCause')}</Footnote>
      <MapGuideButton />
      {choices && (
        <Portal>
          <FoodChoiceSheet
            stats={choices}
            onChoose={handleChoice}
            onClose={() => setChoices(undefined)}
          />
        </Portal>
      )}
    </PageScroll>
  );
}
