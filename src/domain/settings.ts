import { LOCALES, type Locale } from './food';
import type { Instant } from './time';

export const LANGUAGE_CHOICES = ['system', ...LOCALES] as const;
export type LanguageChoice = (typeof LANGUAGE_CHOICES)[number];

export interface Settings {
  language: LanguageChoice;
  placeLookup: boolean;
  cloudPhoto: boolean;
  sixMonthReading: boolean;
  healthAccess: boolean;
  favoriteDrinkFoodId: string | null;
  lastBackupAt: Instant | null;
}

/** Everything that sends or reads data starts off. */
export const FIRST_SETTINGS: Settings = {
  language: 'system',
  placeLookup: false,
  cloudPhoto: false,
  sixMonthReading: false,
  healthAccess: false,
  favoriteDrinkFoodId: null,
  lastBackupAt: null,
};

export function languageFor({ language }: Settings, phoneLanguage: Locale): Locale {
  return language === 'system' ? phoneLanguage : language;
}
