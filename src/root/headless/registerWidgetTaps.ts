import type { Diary } from '@/diary/Diary';
import { takeIn } from '@/diary/inbox/takeIn';
import { readSettings } from '@/diary/settings';
import { inboxFileOf, type WidgetTap } from '@/domain/inbox/inboxEntry';
import type { WidgetFace } from '@/domain/inbox/widgetFace';
import { momentIn } from '@/domain/moment';
import { FIRST_SETTINGS, languageFor } from '@/domain/settings';
import { livedDay, type Instant } from '@/domain/time';
import { readWidgetFace, widgetFaceIn } from '@/features/outside/readWidgetFace';
import { i18nFor } from '@/i18n/i18nFor';
import { timeWords } from '@/i18n/timeWords';
import type { Launch } from '../launch';

export function registerWidgetTaps(launch: Launch): void {
  launch.services.widgets.answerWith?.({
    face: () => faceOf(launch),
    log: (tap, at) => logTap(launch, tap, at),
  });
}

function faceOf(launch: Launch): WidgetFace {
  const diary = diaryIfItOpens(launch);
  const { language } = launch.services.region();
  return diary ? readWidgetFace(diary, language) : widgetFaceIn(language, null);
}

function logTap(launch: Launch, tap: WidgetTap, at: Instant): string {
  const { clock, inbox, newId, region } = launch.services;
  const diary = diaryIfItOpens(launch);
  const language = languageFor(diary ? readSettings(diary) : FIRST_SETTINGS, region().language);
  const { t } = i18nFor(language);
  const entry = { ...tap, ...momentIn(clock.zone, at), id: newId() };

  try {
    inbox.add(entry.id, inboxFileOf(entry));
  } catch {
    return t('outside.widget.failed');
  }
  if (diary) takeIn(diary, inbox);

  const { time } = timeWords(language, region().uses24Hours, livedDay(at, entry.utcOffset));
  return `${t('outside.widget.logged')} · ${time(entry)}`;
}

/** The widgets work without it: taps wait in the inbox, and the app says what is wrong. */
function diaryIfItOpens(launch: Launch): Diary | undefined {
  try {
    return launch.diary();
  } catch {
    return undefined;
  }
}
