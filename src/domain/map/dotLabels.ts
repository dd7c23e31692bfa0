import { DOT_RADIUS, type FoodDot, type PlotSize } from './scatter';

const LABEL_HEIGHT = 16;
const WIDEST_LABEL = 120;
const GAP = DOT_RADIUS + 3;

/** At 12 points. A name that turns out wider than its box is cut, so labels still never overlap. */
const LETTER_WIDTH = { en: 7, ko: 12 };

export interface Box {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface DotLabel {
  dot: FoodDot;
  box: Box;
  align: 'left' | 'center' | 'right';
}

/**
 * Gives each dot in turn the first place beside it that touches no dot and no other label.
 * A dot with no such place gets no label.
 */
export function labelDots(dots: readonly FoodDot[], plot: PlotSize): DotLabel[] {
  const taken = dots.map(boxOfDot);
  const labels: DotLabel[] = [];
  for (const dot of dots) {
    const label = placesBeside(dot).find(
      ({ box }) => isInside(box, plot) && !taken.some((other) => doOverlap(box, other)),
    );
    if (!label) continue;
    labels.push(label);
    taken.push(label.box);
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

function placesBeside(dot: FoodDot): DotLabel[] {
  const { x, y } = dot;
  const { name, locale } = dot.stat.food;
  const width = Math.min(WIDEST_LABEL, (name.length + 0.5) * LETTER_WIDTH[locale]);
  const place = (left: number, top: number, align: DotLabel['align']): DotLabel => ({
    dot,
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

function boxOfDot({ x, y }: FoodDot): Box {
  return {
    left: x - DOT_RADIUS,
    top: y - DOT_RADIUS,
    width: 2 * DOT_RADIUS,
    height: 2 * DOT_RADIUS,
  };
}

function isInside({ left, top, width, height }: Box, plot: PlotSize): boolean {
  return left >= 0 && top >= 0 && left + width <= plot.width && top + height <= plot.height;
}
