import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import type { HealthTrend } from '@/domain/health/healthTrends';
import { themedStyles } from '../../theme/themed';
import { radius } from '../../theme/tokens';

const HEIGHT = 28;
const DOT = 5;
const SHORTEST_BAR = 2;

/** In kilograms. On a narrower scale the daily wobble would look like a change. */
const NARROWEST_LEVEL_RANGE = 2;

interface TrendMarksProps extends Pick<HealthTrend, 'bars' | 'least' | 'most'> {
  /** Bars from zero would all look the same for weight, so it is drawn as dots. */
  isLevel: boolean;
}

export function TrendMarks({ bars, least, most, isLevel }: TrendMarksProps): ReactElement {
  const styles = useStyles();

  function shapeOf(value: number): ViewStyle {
    if (!isLevel) return { height: Math.max(SHORTEST_BAR, (HEIGHT * value) / most) };
    const range = Math.max(most - least, NARROWEST_LEVEL_RANGE);
    const share = 0.5 + (value - (least + most) / 2) / range;
    return { aspectRatio: 1, maxHeight: DOT, marginBottom: share * (HEIGHT - DOT) };
  }

  return (
    <View style={styles.marks}>
      {bars.map((value, index) => (
        <View key={index} style={styles.column}>
          {value !== null && <View style={[styles.mark, shapeOf(value)]} />}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  marks: { width: '44%', height: HEIGHT, flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  mark: {
    width: '65%',
    maxWidth: DOT,
    borderRadius: radius.pill,
    backgroundColor: palette.muted,
    opacity: 0.7,
  },
}));
