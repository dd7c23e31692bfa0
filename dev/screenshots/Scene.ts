import type { TFunction } from 'i18next';
import type { Page } from 'playwright-core';
import type { Locale } from '@/domain/food';
import type { DevDiary } from '../sample/devDiaries';

export interface Stage {
  page: Page;
  language: Locale;
  t: TFunction;
  /** Taps the first visible control with this label. */
  tap: (label: string | RegExp) => Promise<void>;
}

/** One state of one screen. It is pictured in each language, theme and width. */
export interface Scene {
  name: string;
  diary: DevDiary;
  path: string;
  steps?: (stage: Stage) => Promise<void>;
}
