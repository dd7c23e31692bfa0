import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { readFoodMap } from '@/diary/patterns/readFoodMap';
import { listedFoods } from '@/domain/map/foodMap';
import { Segments } from '@/shared/atoms/Segments';
import { PageScroll } from '@/shared/components/page/PageScroll';
import { useDiaryQuery } from '@/shared/hooks/useDiaryQuery';
import { MapChart } from './MapChart';
import { MapList } from './MapList';
import { MapProgress } from './MapProgress';

const VIEWS = ['list', 'chart'] as const;

export function MapSegment(): ReactElement {
  const { t } = useTranslation();
  const map = useDiaryQuery(readFoodMap);
  const [view, setView] = useState<(typeof VIEWS)[number]>('list');

  if (listedFoods(map).length === 0) {
    return (
      <PageScroll>
        <MapProgress map={map} view="list" />
      </PageScroll>
    );
  }

  const viewSwitch = (
    <Segments
      isSmall
      label={t('map.view.label')}
      options={VIEWS}
      value={view}
      nameOf={(name) => t(`map.view.${name}`)}
      onChange={setView}
    />
  );
  return view === 'list' ? (
    <MapList map={map} viewSwitch={viewSwitch} />
  ) : (
    <MapChart map={map} viewSwitch={viewSwitch} />
  );
}
