export const LOCALES = ['en', 'ko'] as const;
export type Locale = (typeof LOCALES)[number];

/** For a name that is typed by hand. */
export const FOOD_NAME_LIMIT = 80;

export interface Food {
  id: string;
  name: string;
  locale: Locale;
  /** A bare word such as "sauce", which gets no verdict. */
  isGeneric: boolean;
  /** The user took it out of the frequent foods. */
  isHidden: boolean;
}

export const FOOD_SOURCES = ['parsed', 'photoSuggestion', 'manual'] as const;
export type FoodSource = (typeof FOOD_SOURCES)[number];

/** A food as the editor holds it, before the diary has matched it to one of its own. */
export interface FoodChoice {
  name: string;
  source: FoodSource;
}

export interface MealFood extends FoodChoice {
  id: string;
}
