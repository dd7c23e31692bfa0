import type { Diary } from '@/diary/Diary';
import { readTopDrink } from '@/diary/foods/topDrink';
import { readSettings } from '@/diary/settings';
import { BRISTOL_TYPES } from '@/domain/bristol';
import type { Locale } from '@/domain/food';
import type { WidgetColours, WidgetFace } from '@/domain/inbox/widgetFace';
import { languageFor } from '@/domain/settings';
import { i18nFor } from '@/i18n/i18nFor';
import { consistencyName, spokenType } from '@/i18n/stoolWords';
import { PALETTES, type Palette } from '@/shared/theme/tokens';
import { TYPE_COLOURS } from '@/shared/theme/typeColours';

export function readWidgetFace(diary: Diary, phoneLanguage: Locale): WidgetFace {
  const language = languageFor(readSettings(diary), phoneLanguage);
  return widgetFaceIn(language, readTopDrink(diary)?.name ?? null);
}

export function widgetFaceIn(language: Locale, drink: string | null): WidgetFace {
  const { t } = i18nFor(language);
  return {
    types: BRISTOL_TYPES.map((bristol) => ({
      bristol,
      name: consistencyName(t, bristol),
      spoken: spokenType(t, bristol),
      ...TYPE_COLOURS[bristol],
    })),
    drink,
    words: t('outside.widget', { returnObjects: true }),
    light: coloursOf(PALETTES.light),
    dark: coloursOf(PALETTES.dark),
  };
}

function coloursOf({ card, well, ink, muted }: Palette): WidgetColours {
  return { card, well, ink, muted };
}
