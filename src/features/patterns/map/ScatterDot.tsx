import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DOT_RADIUS, type FoodDot } from '@/domain/map/scatter';
import { loosePercent } from '@/domain/map/verdict';
import { countsLine } from '@/i18n/mapWords';
import { Touchable } from '@/shared/atoms/Touchable';
import { VERDICT_COLOURS } from '@/shared/components/map/verdictColours';
import { spokenRow } from '@/shared/components/rows/spokenRow';
import { themedStyles } from '@/shared/theme/themed';
import { radius, TOUCH_SIZE } from '@/shared/theme/tokens';
import { PLOT_MARGIN } from './ScatterAxes';

interface ScatterDotProps {
  dot: FoodDot;
  onPress: () => void;
}

export function ScatterDot({ dot: { stat, x, y }, onPress }: ScatterDotProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = t('map.chart.dot', { name: stat.food.name, percent: loosePercent(stat) });

  return (
    <Touchable
      label={spokenRow(name, t(`verdict.standing.${stat.standing}`), countsLine(t, stat))}
      style={[styles.touchArea, { left: x, top: y }]}
      onPress={onPress}
    >
      <View
        style={[
          styles.dot,
          stat.evidence && styles[stat.evidence],
          stat.standing === 'fineSoFar' && styles.fineSoFar,
        ]}
      />
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  touchArea: {
    position: 'absolute',
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    marginLeft: PLOT_MARGIN.left - TOUCH_SIZE / 2,
    marginTop: PLOT_MARGIN.top - TOUCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: {
    width: 2 * DOT_RADIUS,
    height: 2 * DOT_RADIUS,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: palette.muted,
    backgroundColor: palette.outline,
  },
  consistent: { borderWidth: 0, backgroundColor: VERDICT_COLOURS.looseLine },
  couldBeChance: {
    borderWidth: 2,
    borderColor: VERDICT_COLOURS.looseLine,
    backgroundColor: palette.card,
  },
  fineSoFar: { borderColor: VERDICT_COLOURS.fineLine, backgroundColor: VERDICT_COLOURS.fine.fill },
}));
