import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { labelDots } from '@/domain/map/dotLabels';
import type { FoodStat } from '@/domain/map/foodMap';
import { dotsUnder, scatterOf } from '@/domain/map/scatter';
import type { Tally } from '@/domain/map/verdict';
import { loosePercent } from '@/i18n/mapWords';
import { Text } from '@/shared/atoms/Text';
import { GUTTER, space, TOUCH_SIZE } from '@/shared/theme/tokens';
import { PLOT_MARGIN, ScatterAxes } from './ScatterAxes';
import { ScatterDot } from './ScatterDot';
import { ScatterLabel } from './ScatterLabel';
import { DotLegend } from './StandingDot';

const PLOT_HEIGHT = 320;

/** The page's gutter and the card's padding, on both sides. */
const ROOM_AROUND = 2 * (GUTTER + space.lg);

interface FoodScatterProps {
  /** In the List's order, which is also the order in which labels get room. */
  stats: FoodStat[];
  overall: Tally;
  onTouch: (stats: FoodStat[]) => void;
}

export function FoodScatter({ stats, overall, onTouch }: FoodScatterProps): ReactElement {
  const { t } = useTranslation();
  const width = useWindowDimensions().width - ROOM_AROUND - PLOT_MARGIN.left - PLOT_MARGIN.right;
  const plot = { width, height: PLOT_HEIGHT };
  const { dots, ticks } = scatterOf(stats, plot);

  return (
    <View>
      <View
        accessible
        role="img"
        aria-label={t('map.chart.summary', { percent: loosePercent(overall) })}
      >
        <ScatterAxes plot={plot} ticks={ticks} overall={overall} />
      </View>
      {/* Reversed, so that the foods at the top of the List lie on top. */}
      {[...dots].reverse().map((dot) => (
        <ScatterDot
          key={dot.stat.food.id}
          dot={dot}
          onPress={() => onTouch(dotsUnder(dot, dots, TOUCH_SIZE).map(({ stat }) => stat))}
        />
      ))}
      {labelDots(dots, plot).map((label) => (
        <ScatterLabel
          key={label.stats[0].food.id}
          label={label}
          onPress={() => onTouch(label.stats)}
        />
      ))}
      <Text size="small" tone="muted" style={styles.caption}>
        {t('map.chart.axes')}
      </Text>
      <DotLegend />
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { paddingTop: space.xs, paddingBottom: space.sm, textAlign: 'center' },
});
