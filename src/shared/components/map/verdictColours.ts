import { TYPE_COLOURS } from '../../theme/typeColours';

/** Verdicts borrow the scale's colours, so that a screen has no hue but the scale's. */
export const VERDICT_COLOURS = {
  loose: TYPE_COLOURS[6],
  looseLine: TYPE_COLOURS[7].fill,
  fine: TYPE_COLOURS[5],
  fineLine: TYPE_COLOURS[4].fill,
} as const;
