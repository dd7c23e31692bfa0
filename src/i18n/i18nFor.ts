import { createInstance, type i18n } from 'i18next';
import type { Locale } from '@/domain/food';
import { en } from './locales/en';
import { ko } from './locales/ko';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const instances: Partial<Record<Locale, i18n>> = {};

/** One instance a language, so that the PDF stays English while the screens are Korean. */
export function i18nFor(language: Locale): i18n {
  return (instances[language] ??= started(language));
}

function started(language: Locale): i18n {
  const instance = createInstance({
    lng: language,
    resources: { en: { translation: en }, ko: { translation: ko } },
    initAsync: false,
    // React draws text as text, and the report escapes what it prints.
    interpolation: { escapeValue: false },
  });
  void instance.init();
  return instance;
}
