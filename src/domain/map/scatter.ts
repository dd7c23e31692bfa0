import type { FoodStat } from './foodMap';
import { looseRate } from './verdict';

export const DOT_RADIUS = 6;

const MOST_TICKS = 5;

export interface PlotSize {
  width: number;
  height: number;
}

/** In points from the plot's top left. */
export interface FoodDot {
  stat: FoodStat;
  x: number;
  y: number;
}

export interface Scatter {
  dots: FoodDot[];
  ticks: { meals: number; y: number }[];
}

/** Across is the loose rate, always from 0 to 100%. Up is the number of followed meals. */
export function scatterOf(stats: readonly FoodStat[], { width, height }: PlotSize): Scatter {
  const most = stats.reduce((largest, stat) => Math.max(largest, stat.followed), 0);
  const step = tickStep(most);
  const tickCount = Math.floor(most / step) + 1;
  const yOf = (meals: number): number => height * (1 - meals / (tickCount * step));

  return {
    dots: stats.map((stat) => ({ stat, x: width * looseRate(stat), y: yOf(stat.followed) })),
    ticks: Array.from({ length: tickCount + 1 }, (_, index) => ({
      meals: index * step,
      y: yOf(index * step),
    })),
  };
}

/** The smallest of 2, 5, 10, 20, 50… that gets past `most` in a few ticks. */
function tickStep(most: number): number {
  for (let scale = 1; ; scale *= 10) {
    const step = [2, 5, 10].map((round) => round * scale).find((size) => size * MOST_TICKS > most);
    if (step) return step;
  }
}

/** Every dot that a finger inside this dot's square touch area could have meant. */
export function dotsUnder(
  touched: FoodDot,
  dots: readonly FoodDot[],
  touchSize: number,
): FoodDot[] {
  const reach = touchSize / 2 + DOT_RADIUS;
  return dots.filter(
    ({ x, y }) => Math.abs(x - touched.x) < reach && Math.abs(y - touched.y) < reach,
  );
}
