import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect, Text as SvgText } from 'react-native-svg';
import type { HabitLine } from '@/domain/habit/habitLine';
import { Text } from '@/shared/atoms/Text';
import { usePalette } from '@/shared/theme/themed';
import { space, textSizes, typeface } from '@/shared/theme/tokens';
import { TYPE_COLOURS } from '@/shared/theme/typeColours';
import { CountRow } from './CountRow';
import { AXIS_ROW_HEIGHT, DIGITS_WIDTH, PLOT_HEIGHT } from './plotFrame';

/** A narrower gap is blank with no words in it. */
const GAP_WORDS_WIDTH = 40;

/** Over this many columns a dark line, or a rim around each mark, would hide the marks. */
const CROWDED_COLUMNS = 60;

const RIM_PART_OF_MARK = 0.08;

interface LinePlotProps {
  line: HabitLine;
  width: number;
}

export function LinePlot({ line, width }: LinePlotProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const isCrowded = line.columns.length > CROWDED_COLUMNS;
  const guideAt = (y: number): string =>
    line.stretches.map((stretch) => `M${stretch.left} ${y}h${stretch.width}`).join('');

  return (
    <View>
      <Svg width={DIGITS_WIDTH + width} height={PLOT_HEIGHT + AXIS_ROW_HEIGHT}>
        <G
          transform={`translate(${DIGITS_WIDTH} 0)`}
          fill={palette.muted}
          fontFamily={typeface.regular}
          fontSize={textSizes.small.fontSize}
        >
          {line.rows.map(({ type, y }) => (
            <Fragment key={type}>
              <SvgText x={-DIGITS_WIDTH} y={y + space.xs}>
                {type}
              </SvgText>
              <Path d={guideAt(y)} stroke={palette.hairline} />
            </Fragment>
          ))}
          <Path
            d={line.path}
            fill="none"
            stroke={isCrowded ? palette.outline : palette.muted}
            strokeWidth={isCrowded ? 0.5 : 1.25}
            strokeLinejoin="round"
          />
          {line.marks.map((mark, index) => (
            <Rect
              key={index}
              x={mark.left}
              y={mark.top}
              width={mark.width}
              height={mark.height}
              rx={mark.width / 2}
              fill={TYPE_COLOURS[mark.type].fill}
              stroke={palette.card}
              strokeWidth={isCrowded ? 0 : mark.width * RIM_PART_OF_MARK}
            />
          ))}
          <CountRow line={line} />
        </G>
      </Svg>
      {line.gaps
        .filter((gap) => gap.width >= GAP_WORDS_WIDTH)
        .map((gap) => (
          <View
            key={gap.first}
            style={[styles.gap, { left: DIGITS_WIDTH + gap.left, width: gap.width }]}
          >
            <Text size="small" tone="muted" allowFontScaling={false} style={styles.gapWords}>
              {t('habit.line.gap')}
            </Text>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  gap: { position: 'absolute', height: PLOT_HEIGHT, justifyContent: 'center' },
  gapWords: { textAlign: 'center' },
});
