import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { G, Line, Text } from 'react-native-svg';
import type { PlotSize, Scatter } from '@/domain/map/scatter';
import { looseRate, type Tally } from '@/domain/map/verdict';
import { loosePercent } from '@/i18n/mapWords';
import { usePalette } from '@/shared/theme/themed';
import { space, textSizes, typeface } from '@/shared/theme/tokens';

/** The room around the plot for the axes' figures. */
export const PLOT_MARGIN = { top: 24, right: 18, bottom: 24, left: 34 };

const PERCENTS = [0, 25, 50, 75, 100];
const HALF_AVERAGE_LABEL = 52;

interface ScatterAxesProps {
  plot: PlotSize;
  ticks: Scatter['ticks'];
  overall: Tally;
}

export function ScatterAxes({
  plot: { width, height },
  ticks,
  overall,
}: ScatterAxesProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { top, right, bottom, left } = PLOT_MARGIN;
  const averageX = width * looseRate(overall);
  const labelX = Math.min(Math.max(averageX, HALF_AVERAGE_LABEL), width - HALF_AVERAGE_LABEL);

  return (
    <Svg width={left + width + right} height={top + height + bottom}>
      <G
        transform={`translate(${left} ${top})`}
        fill={palette.muted}
        fontFamily={typeface.regular}
        fontSize={textSizes.small.fontSize}
      >
        {ticks.map(({ meals, y }) => (
          <Fragment key={meals}>
            <Line x1={0} x2={width} y1={y} y2={y} stroke={palette.hairline} />
            <Text x={-left} y={y + space.xs}>
              {meals}
            </Text>
          </Fragment>
        ))}
        {PERCENTS.map((percent) => (
          <Text
            key={percent}
            x={(width * percent) / 100}
            y={height + bottom - space.xs}
            textAnchor="middle"
          >
            {`${percent}%`}
          </Text>
        ))}
        <Line
          x1={averageX}
          x2={averageX}
          y1={-space.xs}
          y2={height}
          stroke={palette.muted}
          strokeDasharray="4 4"
        />
        <Text x={labelX} y={-space.md} textAnchor="middle" fill={palette.ink}>
          {t('map.chart.average', { percent: loosePercent(overall) })}
        </Text>
      </G>
    </Svg>
  );
}
