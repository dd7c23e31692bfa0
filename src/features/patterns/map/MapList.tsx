import { useScrollToTop } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, View } from 'react-native';
import { listedFoods, type FoodMap, type FoodStat } from '@/domain/map/foodMap';
import { listedByHard } from '@/domain/map/mapViews';
import { percentWords } from '@/i18n/percentWords';
import { Card, CardSlice } from '@/shared/atoms/Card';
import { Chip } from '@/shared/atoms/Chip';
import { Footnote } from '@/shared/atoms/Footnote';
import { Text } from '@/shared/atoms/Text';
import { TypeAxis } from '@/shared/components/map/TypeAxis';
import { LeadFigure } from '@/shared/components/page/LeadFigure';
import { pageStyles } from '@/shared/components/page/PageScroll';
import { themedStyles } from '@/shared/theme/themed';
import { space } from '@/shared/theme/tokens';
import { usePatternChoices } from '../usePatternChoices';
import { MapGuideButton } from './MapGuide';
import { MapRow } from './MapRow';

interface MapListProps {
  map: FoodMap;
  viewSwitch: ReactElement;
}

export function MapList({ map, viewSwitch }: MapListProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [{ mapOrder }, choose] = usePatternChoices();
  const isHardFirst = mapOrder === 'hard';
  const stats = isHardFirst ? listedByHard(map) : listedFoods(map);
  const order = t(`map.order.${mapOrder}`);
  const list = useRef<SectionList<FoodStat>>(null);
  useScrollToTop(list);

  const head = (
    <>
      <Card style={styles.lead}>
        <LeadFigure
          caption={t('map.average', { count: map.overall.followed })}
          figure={percentWords(map.overall[mapOrder], map.overall.followed)}
          unit={t(`map.unit.${mapOrder}`)}
        >
          {viewSwitch}
        </LeadFigure>
        <Text size="caption" tone="muted">
          {t(`map.caution.${mapOrder}`)}
        </Text>
      </Card>
      <View style={styles.controls}>
        <Chip
          icon="swap-vertical"
          text={order}
          label={t('map.order.change', { order })}
          onPress={() => choose({ mapOrder: isHardFirst ? 'loose' : 'hard' })}
        />
        <MapGuideButton />
      </View>
    </>
  );

  return (
    <SectionList
      ref={list}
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
  lead: { gap: space.xs },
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
