import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { readFoodMap } from '@/diary/patterns/readFoodMap';
import { listedFoods } from '@/domain/map/foodMap';
import { Segments } from '@/shared/atoms/Segments';
import { PageScroll } from '@/shared/components/page/PageScroll';
import { useDiaryQuery } from '@/shared/hooks/useDiaryQuery';
import { usePatternChoices } from '../usePatternChoices';
import { MapChart } from './MapChart';
import { MapList } from './MapList';
import { MapProgress } from './MapProgress';

const VIEWS = ['list', 'chart'] as const;

export function MapSegment(): ReactElement {
  const { t } = useTranslation();
  const map = useDiaryQuery(readFoodMap);
  const [{ mapView }, choose] = usePatternChoices();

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
      value={mapView}
      nameOf={(name) => t(`map.view.${name}`)}
      onChange={(view) => choose({ mapView: view })}
    />
  );
  return mapView === 'list' ? (
    <MapList map={map} viewSwitch={viewSwitch} />
  ) : (
    <MapChart map={map} viewSwitch={viewSwitch} />
  );
}
