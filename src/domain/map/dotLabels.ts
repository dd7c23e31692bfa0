import { groupedBy } from '../collections';
import type { FoodStat } from './foodMap';
import { DOT_RADIUS, type FoodDot, type PlotSize } from './scatter';

const LABEL_HEIGHT = 16;
const WIDEST_LABEL = 120;
const GAP = DOT_RADIUS + 3;

/** Beside a dot, where another's label would be read as its own. */
const ELBOW_ROOM = DOT_RADIUS + 12;

/** For "+12" after a name. */
const OTHERS_WIDTH = 22;

/** At 12 points. A name that turns out wider than its box is cut, so labels still never overlap. */
const LETTER_WIDTH = { en: 7, ko: 12 };

export interface Box {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface DotLabel {
  /** Foods with the same counts lie on one spot. The label names the first. */
  stats: FoodStat[];
  box: Box;
  align: 'left' | 'center' | 'right';
}

/**
 * Gives each spot in turn the first place beside it that touches no dot and no other label.
 * A spot with no such place gets no label.
 */
export function labelDots(dots: readonly FoodDot[], plot: PlotSize): DotLabel[] {
  const spots = [...groupedBy(dots, ({ x, y }) => `${x} ${y}`).values()];
  const labels: DotLabel[] = [];
  const rooms = spots.map(([dot]) => roomOf(dot));
  for (const [index, spot] of spots.entries()) {
    const isFree = ({ box }: DotLabel): boolean =>
      isInside(box, plot) &&
      !rooms.some((room) => room !== rooms[index] && doOverlap(box, room)) &&
      !labels.some((other) => doOverlap(box, other.box));
    const label = placesBeside(spot).find(isFree);
    if (label) labels.push(label);
  }
  return labels;
}

export function doOverlap(a: Box, b: Box): boolean {
  return (
    a.left < b.left + b.width &&
    b.left < a.left + a.width &&
    a.top < b.top + b.height &&
    b.top < a.top + a.height
  );
}

function placesBeside(spot: readonly FoodDot[]): DotLabel[] {
  const [{ x, y, stat }] = spot;
  const { name, locale } = stat.food;
  const nameWidth = Math.min(WIDEST_LABEL, (name.length + 0.5) * LETTER_WIDTH[locale]);
  const width = nameWidth + (spot.length > 1 ? OTHERS_WIDTH : 0);
  const place = (left: number, top: number, align: DotLabel['align']): DotLabel => ({
    stats: spot.map((dot) => dot.stat),
    align,
    box: { left, top, width, height: LABEL_HEIGHT },
  });

  return [
    place(x + GAP, y - LABEL_HEIGHT / 2, 'left'),
    place(x - GAP - width, y - LABEL_HEIGHT / 2, 'right'),
    place(x - width / 2, y - GAP - LABEL_HEIGHT, 'center'),
    place(x - width / 2, y + GAP, 'center'),
  ];
}

function roomOf({ x, y }: FoodDot): Box {
  return {
    left: x - ELBOW_ROOM,
    top: y - DOT_RADIUS,
    width: 2 * ELBOW_ROOM,
    height: 2 * DOT_RADIUS,
  };
}

function isInside({ left, top, width, height }: Box, plot: PlotSize): boolean {
  return left >= 0 && top >= 0 && left + width <= plot.width && top + height <= plot.height;
}
