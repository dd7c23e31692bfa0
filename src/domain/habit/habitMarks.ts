import { BRISTOL_TYPES, countTypes, type BristolType } from '../bristol';

export interface Column {
  /** Its middle. */
  x: number;
  width: number;
  /** One for each movement. */
  types: BristolType[];
}

/** A rectangle whose corners are rounded by half its width, so a square one is a dot. */
export interface Mark {
  type: BristolType;
  left: number;
  top: number;
  width: number;
  height: number;
}

// These are in rows: the distance from one type to the next.
const TALLEST_MARK = 1.5;
const LARGEST_DOT = 0.5;
const SMALLEST_DOT = 0.2;
const SHORTEST_MARK = 0.08;
const STACK_HEIGHT = 0.5;

const PART_OF_COLUMN = 0.8;
const THINNEST_MARK = 1.5;

export function rowY(type: BristolType, plotHeight: number): number {
  return (TALLEST_MARK / 2 + BRISTOL_TYPES.length - type) * rowHeight(plotHeight);
}

/** A dot for each movement, which thins to a tick in a narrow column. Dots of one type stack. */
export function markPerMovement(column: Column, plotHeight: number): Mark[] {
  const row = rowHeight(plotHeight);
  const width = markWidth(column, row);
  const height = width < SMALLEST_DOT * row ? LARGEST_DOT * row : width;
  const counts = countTypes(column.types);

  return BRISTOL_TYPES.flatMap((type) =>
    Array.from({ length: counts[type] }, (_, index) => {
      const mark = markOnRow(column, type, height, plotHeight);
      const placeInStack = (index + 0.5) / counts[type] - 0.5;
      return { ...mark, top: mark.top + placeInStack * STACK_HEIGHT * row };
    }),
  );
}

/** A mark for each type, as tall as its share of the column's movements. */
export function markPerType(column: Column, plotHeight: number): Mark[] {
  const counts = countTypes(column.types);
  return BRISTOL_TYPES.filter((type) => counts[type] > 0).map((type) => {
    const rows = Math.max((counts[type] / column.types.length) * TALLEST_MARK, SHORTEST_MARK);
    return markOnRow(column, type, rows * rowHeight(plotHeight), plotHeight);
  });
}

function rowHeight(plotHeight: number): number {
  return plotHeight / (BRISTOL_TYPES.length - 1 + TALLEST_MARK);
}

function markWidth(column: Column, row: number): number {
  return Math.max(Math.min(column.width * PART_OF_COLUMN, LARGEST_DOT * row), THINNEST_MARK);
}

function markOnRow(column: Column, type: BristolType, height: number, plotHeight: number): Mark {
  const width = markWidth(column, rowHeight(plotHeight));
  const top = rowY(type, plotHeight) - height / 2;
  return { type, left: column.x - width / 2, top, width, height };
}
