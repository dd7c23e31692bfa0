import type { BristolType } from '@/domain/bristol';

export const DRAWING_BOX = { width: 32, height: 24 } as const;

export interface TypeDrawing {
  /** Filled ellipses, as centre x, centre y and the two radii. */
  blobs?: [number, number, number, number][];
  /** A filled path. */
  shape?: string;
  /** A stroked path with round ends. */
  line?: { path: string; width: number };
}

/**
 * Abstract on purpose: the Stool tab gets opened in public. Formed types are solid and loose ones
 * are lines, so that 2 and 6 cannot be confused at the size of a row's tile.
 */
export const TYPE_DRAWINGS: Record<BristolType, TypeDrawing> = {
  1: {
    blobs: [
      [10.5, 7.5, 3, 3],
      [20, 6.5, 3, 3],
      [5.5, 16, 3, 3],
      [15.5, 16.5, 3, 3],
      [25.5, 15, 3, 3],
    ],
  },
  2: {
    blobs: [
      [4.6, 14.2, 4, 4.2],
      [12, 12.7, 4.6, 5.4],
      [20, 11.3, 4.6, 5.4],
      [27.4, 9.8, 4, 4.2],
    ],
  },
  3: {
    shape:
      'M6 6.5h2.2l-.6 2.4l2 3.4l-.3-3.2l.9-2.6h10.6l-.6 2.4l2 3.4l-.3-3.2l.9-2.6H26a5.5 5.5 0 0 1 0 11h-9.2l.6-2.4l-2-3.4l.3 3.2l-.9 2.6H6a5.5 5.5 0 0 1 0-11z',
  },
  4: { line: { path: 'M4.5 15C10 6 19 18 27.5 9', width: 7 } },
  5: {
    blobs: [
      [16, 6.5, 6, 4],
      [7.5, 16.5, 6, 4],
      [24, 17, 6, 4],
    ],
  },
  6: {
    blobs: [
      [11, 12.6, 1.4, 1.4],
      [16.2, 9.8, 1.4, 1.4],
      [20.4, 13.8, 1.4, 1.4],
    ],
    line: {
      path: 'M7 8.2a4.6 4.2 0 0 1 8-3a5 4.6 0 0 1 8.6 2.2a5 4.6 0 1 1 1.4 9a4.8 4.2 0 0 1-8 2.6a5.4 4.6 0 0 1-9-2.2a4.8 4.4 0 1 1-1-8.6z',
      width: 2.2,
    },
  },
  7: {
    line: {
      path: 'M2 5q3.5-4 7 0t7 0t7 0t7 0M2 12q3.5-4 7 0t7 0t7 0t7 0M2 19q3.5-4 7 0t7 0t7 0t7 0',
      width: 2.2,
    },
  },
};
