import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Text as SvgText } from 'react-native-svg';
import { countInBand } from '@/domain/bristol';
import type { HabitFigures } from '@/domain/habit/habitDays';
import { habitRing, type RingArc } from '@/domain/habit/habitRing';
import { percentWords } from '@/i18n/percentWords';
import { Text } from '@/shared/atoms/Text';
import { usePalette } from '@/shared/theme/themed';
import { space, textSizes, typeface } from '@/shared/theme/tokens';
import { TYPE_COLOURS } from '@/shared/theme/typeColours';

const RADIUS = 70;
const THICKNESS = 26;
const SIZE = 2 * RADIUS + THICKNESS;
const SHORTEST_WITH_DIGIT = 14;

interface TypeRingProps {
  figures: HabitFigures;
}

export function TypeRing({ figures }: TypeRingProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const arcs = habitRing(figures, RADIUS);
  const isEmpty = arcs.length === 0;
  const percent = percentWords(countInBand(figures.typeCounts, 'normal'), figures.movementCount);

  return (
    <View
      accessible
      role="img"
      aria-label={isEmpty ? t('habit.ring.none') : t('habit.ring.spoken', { percent })}
      style={styles.ring}
    >
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <G transform={`translate(${SIZE / 2} ${SIZE / 2})`}>
          {isEmpty && (
            <Circle r={RADIUS} fill="none" stroke={palette.well} strokeWidth={THICKNESS} />
          )}
          {arcs.map((arc) => (
            <Arc key={arc.type} {...arc} />
          ))}
        </G>
      </Svg>
      {!isEmpty && (
        <Text size="title" isStrong allowFontScaling={false}>
          {percent}
        </Text>
      )}
      <Text size="small" tone="muted" isTight>
        {t(isEmpty ? 'habit.ring.none' : 'habit.ring.normal')}
      </Text>
    </View>
  );
}

function Arc({ type, path, length, middle }: RingArc): ReactElement {
  const { fill, mark } = TYPE_COLOURS[type];
  return (
    <G>
      <Path d={path} fill="none" stroke={fill} strokeWidth={THICKNESS} />
      {length >= SHORTEST_WITH_DIGIT && (
        <SvgText
          x={middle.x}
          y={middle.y + space.xs}
          textAnchor="middle"
          fill={mark}
          fontFamily={typeface.strong}
          fontSize={textSizes.small.fontSize}
        >
          {type}
        </SvgText>
      )}
    </G>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
