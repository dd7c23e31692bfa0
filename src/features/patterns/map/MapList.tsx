import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, View } from 'react-native';
import { listedFoods, type FoodMap } from '@/domain/map/foodMap';
import { listedByHard } from '@/domain/map/mapViews';
import { loosePercent } from '@/domain/map/verdict';
import { Card, CardSlice } from '@/shared/atoms/Card';
import { Chip } from '@/shared/atoms/Chip';
import { Footnote } from '@/shared/atoms/Footnote';
import { TypeAxis } from '@/shared/components/map/TypeAxis';
import { LeadFigure } from '@/shared/components/page/LeadFigure';
import { pageStyles } from '@/shared/components/page/PageScroll';
import { themedStyles } from '@/shared/theme/themed';
import { space } from '@/shared/theme/tokens';
import { MapGuideButton } from './MapGuide';
import { MapRow } from './MapRow';

interface MapListProps {
  map: FoodMap;
  viewSwitch: ReactElement;
}

export function MapList({ map, viewSwitch }: MapListProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isHardFirst, setIsHardFirst] = useState(false);
  const stats = isHardFirst ? listedByHard(map) : listedFoods(map);
  const order = isHardFirst ? t('map.order.hard') : t('map.order.loose');

  const head = (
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
        <Chip
          icon="swap-vertical"
          text={order}
          label={t('map.order.change', { order })}
          onPress={() => setIsHardFirst(!isHardFirst)}
        />
        <MapGuideButton />
      </View>
    </>
  );

  return (
    <SectionList
      stickySectionHeadersEnabled
      sections={[{ data: stats }]}
      keyExtractor={(stat) => stat.food.id}
      contentContainerStyle={pageStyles.content}
      ListHeaderComponent={head}
      renderSectionHeader={() => <AxisSlice />}
      renderItem={({ item }) => <MapRow stat={item} isLast={item === stats.at(-1)} />}
      ListFooterComponent={<Footnote>{t('common.timingNotCause')}</Footnote>}
    />
  );
}

/** The top of the card, which stays in view while the foods scroll under it. */
function AxisSlice(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.behindAxis}>
      <CardSlice isFirst isLast={false}>
        <View style={styles.axis}>
          <TypeAxis />
        </View>
      </CardSlice>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  behindAxis: { backgroundColor: palette.page },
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
