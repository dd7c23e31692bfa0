import type { Browser, Page } from 'playwright-core';
import type { Locale } from '@/domain/food';
import { i18nFor } from '@/i18n/i18nFor';
import type { Scene } from './Scene';

/** A Thursday after lunch, so that the pictures are the same on every run. */
const NOW = '2027-01-21T13:50:00Z';
const BROWSER_LOCALES = { en: 'en-GB', ko: 'ko-KR' };
const FIRST_BUNDLE_MS = 600_000;

export const PHONES = [
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
];

type Phone = (typeof PHONES)[number];

export async function openPhone(
  browser: Browser,
  { insets, ...viewport }: Phone,
  language: Locale,
): Promise<Page> {
  const page = await browser.newPage({
    viewport,
    locale: BROWSER_LOCALES[language],
    timezoneId: 'UTC',
    deviceScaleFactor: 2,
    hasTouch: true,
    reducedMotion: 'reduce',
  });
  await page.clock.setSystemTime(NOW);
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
  return page;
}

export async function play(
  page: Page,
  address: string,
  scene: Scene,
  language: Locale,
): Promise<void> {
  const url = new URL(scene.path, address);
  url.searchParams.set('diary', scene.diary);
  await page.goto(url.href, { timeout: FIRST_BUNDLE_MS });
  await page.getByRole('heading').first().waitFor({ timeout: FIRST_BUNDLE_MS });

  const tap = (label: string | RegExp): Promise<void> =>
    page
      .getByLabel(label, { exact: true })
      .and(page.locator(':visible:not([aria-hidden=true] *)'))
      .first()
      .click();
  await scene.steps?.({ page, language, t: i18nFor(language).t, tap });
}
