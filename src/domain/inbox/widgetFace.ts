import type { BristolType } from '../bristol';

/** All that the widgets show. They can see neither the diary, the theme nor the chosen language. */
export interface WidgetFace {
  types: TypeButton[];
  drink: string | null;
  words: WidgetWords;
  light: WidgetColours;
  dark: WidgetColours;
}

export interface TypeButton {
  bristol: BristolType;
  name: string;
  spoken: string;
  fill: `#${string}`;
  mark: `#${string}`;
}

export type WidgetWords = Record<
  'stoolTitle' | 'drinkTitle' | 'noDrink' | 'logged' | 'failed',
  string
>;

export type WidgetColours = Record<'card' | 'well' | 'ink' | 'muted', `#${string}`>;

/** A small widget has no room for seven buttons side by side. */
export function inTwoRows(types: TypeButton[]): TypeButton[][] {
  return [types.slice(0, 4), types.slice(4)];
}
