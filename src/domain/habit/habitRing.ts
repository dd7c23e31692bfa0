import { BRISTOL_TYPES, type BristolType } from '../bristol';
import type { HabitFigures } from './habitDays';

/** Cut from each end of an arc, to part it from its neighbours. */
const PARTING = 1.25;

interface Point {
  x: number;
  y: number;
}

/** One type's part of a circle around 0, 0. */
export interface RingArc {
  type: BristolType;
  length: number;
  middle: Point;
  /** An SVG path. */
  path: string;
}

/** Clockwise from the top, type 1 first. */
export function habitRing({ typeCounts, movementCount }: HabitFigures, radius: number): RingArc[] {
  const types = BRISTOL_TYPES.filter((type) => typeCounts[type] > 0);
  const pointAt = (distance: number): Point => ({
    x: radius * Math.sin(distance / radius),
    y: -radius * Math.cos(distance / radius),
  });
  const arcTo = (point: Point): string => `A${radius} ${radius} 0 0 1 ${written(point)}`;

  const arcs: RingArc[] = [];
  let start = 0;
  for (const type of types) {
    const length = (2 * Math.PI * radius * typeCounts[type]) / movementCount;
    const parting = types.length === 1 ? 0 : Math.min(PARTING, length / 4);
    const [from, middle, to] = [parting, length / 2, length - parting].map((along) =>
      pointAt(start + along),
    );
    // In two halves, because one SVG arc cannot close a circle.
    arcs.push({ type, length, middle, path: `M${written(from)}${arcTo(middle)}${arcTo(to)}` });
    start += length;
  }
  return arcs;
}

function written({ x, y }: Point): string {
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}
