import type { ReactElement } from 'react';
import { G, Rect, Text } from 'react-native-svg';
import type { HabitLine, LineColumn } from '@/domain/habit/habitLine';
import { usePalette } from '@/shared/theme/themed';
import { DIGITS_WIDTH, PLOT_HEIGHT } from './plotFrame';

const TALLEST_BAR = 16;
const BASELINE = PLOT_HEIGHT + TALLEST_BAR;
const BAR_PART_OF_COLUMN = 0.7;
const DIGIT_WIDTH = 7.5;

interface CountRowProps {
  line: HabitLine;
}

/** Movements a day under each column: figures where they stand apart, else bars and zeros. */
export function CountRow({ line: { columns, columnDays } }: CountRowProps): ReactElement {
  const palette = usePalette();
  const most = Math.max(1, ...columns.map((column) => column.perLoggedDay));
  const hasRoom = ({ width, perLoggedDay }: LineColumn): boolean =>
    columnDays === 1 && width >= (perLoggedDay === 0 ? 1 : 2) * DIGIT_WIDTH;

  const figure = ({ first, x, perLoggedDay }: LineColumn): ReactElement => (
    <Text key={first} x={x} y={BASELINE} textAnchor="middle" fill={palette.ink}>
      {String(perLoggedDay)}
    </Text>
  );

  function bar(column: LineColumn): ReactElement {
    const width = column.width * BAR_PART_OF_COLUMN;
    const height = (TALLEST_BAR * column.perLoggedDay) / most;
    return (
      <Rect
        key={column.first}
        x={column.x - width / 2}
        y={BASELINE - height}
        width={width}
        height={height}
        rx={width / 4}
        fill={palette.outline}
      />
    );
  }

  return (
    <G>
      <Text x={-DIGITS_WIDTH} y={BASELINE}>
        #
      </Text>
      {columns.map((column) => (hasRoom(column) ? figure(column) : bar(column)))}
    </G>
  );
}
