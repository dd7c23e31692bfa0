import { CHART_MINIMUM, type FoodStat } from './foodMap';
import { looseRate } from './verdict';

export const DOT_RADIUS = 6;

/** Under the lowest tick, for the labels of the dots that lie on it. */
const FLOOR_ROOM = 12;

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

/**
 * Across is the loose rate, always from 0 to 100%. Up is the number of followed meals, which doubles
 * from tick to tick: on an even scale one daily staple would press every other food onto the floor.
 */
export function scatterOf(stats: readonly FoodStat[], { width, height }: PlotSize): Scatter {
  const doublingsTo = (meals: number): number => Math.log2(meals / CHART_MINIMUM);
  const most = stats.reduce((largest, stat) => Math.max(largest, stat.followed), CHART_MINIMUM);
  const top = Math.floor(doublingsTo(most)) + 1;
  const yOf = (meals: number): number => (height - FLOOR_ROOM) * (1 - doublingsTo(meals) / top);
  const tickMeals = Array.from({ length: top + 1 }, (_, step) => CHART_MINIMUM * 2 ** step);

  return {
    dots: stats.map((stat) => ({ stat, x: width * looseRate(stat), y: yOf(stat.followed) })),
    ticks: tickMeals.map((meals) => ({ meals, y: yOf(meals) })),
  };
}

/** Every dot that a finger inside this dot's square touch area could have meant, nearest first. */
export function dotsUnder(
  touched: FoodDot,
  dots: readonly FoodDot[],
  touchSize: number,
): FoodDot[] {
  const reach = touchSize / 2 + DOT_RADIUS;
  const distance = ({ x, y }: FoodDot): number => Math.hypot(x - touched.x, y - touched.y);
  return dots
    .filter(({ x, y }) => Math.abs(x - touched.x) < reach && Math.abs(y - touched.y) < reach)
    .sort((a, b) => distance(a) - distance(b));
}
