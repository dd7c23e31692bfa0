import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { listedFoods, type FoodMap, type FoodStat } from '@/domain/map/foodMap';
import { listedByHard } from '@/domain/map/mapViews';
import { loosePercent } from '@/domain/map/verdict';
import { Card, CardSlice } from '@/shared/atoms/Card';
import { Footnote } from '@/shared/atoms/Footnote';
import { Segments } from '@/shared/atoms/Segments';
import { TypeAxis } from '@/shared/components/map/TypeAxis';
import { LeadFigure } from '@/shared/components/page/LeadFigure';
import { themedStyles } from '@/shared/theme/themed';
import { GUTTER, space } from '@/shared/theme/tokens';
import { MapGuideButton } from './MapGuide';
import { MapRow } from './MapRow';

const ORDERS = ['loose', 'hard'] as const;

/** The head is an item too, so that the axis after it can stick to the top. */
type Item = 'head' | 'axis' | FoodStat | 'footnote';

interface MapListProps {
  map: FoodMap;
  viewSwitch: ReactElement;
}

export function MapList({ map, viewSwitch }: MapListProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [order, setOrder] = useState<(typeof ORDERS)[number]>('loose');
  const stats = order === 'loose' ? listedFoods(map) : listedByHard(map);
  const items: Item[] = ['head', 'axis', ...stats, 'footnote'];

  const fixedItems = {
    head: (
      <>
        <Card>
          <LeadFigure
            caption={t('map.average', { count: map.overall.followed })}
            figure={`${loosePercent(map.overall)}%`}
            unit={t('map.loose')}
          >
            {viewSwitch}
          </LeadFigure>
        </Card>
        <View style={styles.controls}>
          <Segments
            isSmall
            label={t('map.order.label')}
            options={ORDERS}
            value={order}
            nameOf={(name) => t(`map.order.${name}`)}
            onChange={setOrder}
          />
          <MapGuideButton />
        </View>
      </>
    ),
    axis: (
      <CardSlice isFirst isLast={false}>
        <View style={styles.axis}>
          <TypeAxis />
        </View>
      </CardSlice>
    ),
    footnote: <Footnote>{t('common.timingNotCause')}</Footnote>,
  };

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.food.id)}
      getItemType={(item) => (typeof item === 'string' ? item : 'food')}
      stickyHeaderIndices={[items.indexOf('axis')]}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      renderItem={({ item }) => (
        <View style={styles.item}>
          {typeof item === 'string' ? (
            fixedItems[item]
          ) : (
            <MapRow stat={item} isLast={item === stats.at(-1)} />
          )}
        </View>
      )}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  content: { paddingBottom: space.xl },
  item: { paddingHorizontal: GUTTER, backgroundColor: palette.page },
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: space.sm,
    paddingRight: space.xs,
  },
  axis: { paddingHorizontal: space.lg, paddingVertical: space.sm },
}));
