import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { FoodDot } from '@/domain/map/scatter';
import { countsLine, loosePercent } from '@/i18n/mapWords';
import { Touchable } from '@/shared/atoms/Touchable';
import { spokenRow } from '@/shared/components/rows/spokenRow';
import { TOUCH_SIZE } from '@/shared/theme/tokens';
import { PLOT_MARGIN } from './ScatterAxes';
import { StandingDot } from './StandingDot';

interface ScatterDotProps {
  dot: FoodDot;
  onPress: () => void;
}

export function ScatterDot({ dot: { stat, x, y }, onPress }: ScatterDotProps): ReactElement {
  const { t } = useTranslation();
  const name = t('map.chart.dot', { name: stat.food.name, percent: loosePercent(stat) });

  return (
    <Touchable
      label={spokenRow(name, t(`verdict.standing.${stat.standing}`), countsLine(t, stat))}
      style={[styles.touchArea, { left: x, top: y }]}
      onPress={onPress}
    >
      <StandingDot stat={stat} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchArea: {
    position: 'absolute',
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    marginLeft: PLOT_MARGIN.left - TOUCH_SIZE / 2,
    marginTop: PLOT_MARGIN.top - TOUCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
