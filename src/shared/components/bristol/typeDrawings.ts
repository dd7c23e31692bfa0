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

/** Abstract on purpose: the Stool tab gets opened in public. */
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
      [5, 13.5, 4.2, 4.2],
      [10.5, 10.5, 4.6, 4.6],
      [16, 13.5, 4.6, 4.6],
      [21.5, 10.5, 4.6, 4.6],
      [27, 13.5, 4.2, 4.2],
    ],
  },
  3: { shape: 'M6 7h3l2 5l1-5h8l2 5l1-5h3a5 5 0 0 1 0 10h-8l-1-5l-2 5h-9a5 5 0 0 1 0-10z' },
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
      [8.5, 14, 4.5, 3.8],
      [13, 9.5, 4.5, 4],
      [19.5, 10, 4.5, 4],
      [23.5, 14.5, 4.5, 3.6],
      [16, 15.5, 7, 4.2],
      [3, 7.5, 1.3, 1.3],
      [28, 6, 1.3, 1.3],
      [30, 19.5, 1.2, 1.2],
    ],
  },
  7: {
    line: {
      path: 'M2 5q3.5-4 7 0t7 0t7 0t7 0M2 12q3.5-4 7 0t7 0t7 0t7 0M2 19q3.5-4 7 0t7 0t7 0t7 0',
      width: 2.2,
    },
  },
};
