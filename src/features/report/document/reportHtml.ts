import type { Moment } from '@/domain/moment';
import type { Report } from '@/domain/report/buildReport';
import type { Paper } from '@/domain/report/paper';
import { livedDay } from '@/domain/time';
import { i18nFor } from '@/i18n/i18nFor';
import { timeWords } from '@/i18n/timeWords';
import type { ShrunkPhotos } from '../pdf/shrinkPhotos';
import { diaryPages } from './diaryPages';
import { fullDate, periodDates } from './englishWords';
import { signsSection, symptomsSection } from './findingSections';
import { foodsSection } from './foodsSection';
import { habitSection } from './habitSection';
import { markup } from './markup';
import { reportStyles } from './reportStyles';
import { frequencyFigures, stoolFormSection } from './stoolSections';

interface PageOptions {
  /** A photo that is not among these was left out by the user. */
  photos: ShrunkPhotos;
  paper: Paper;
  now: Moment;
  uses24Hours: boolean;
}

/** The doctor's PDF as one page of HTML. It is English whatever the language of the screens. */
export function reportHtml(
  report: Report,
  { photos, paper, now, uses24Hours }: PageOptions,
): string {
  const { t } = i18nFor('en');
  const today = livedDay(now.at, now.utcOffset);
  const words = timeWords('en', uses24Hours, today);
  const dates = periodDates(report.period);
  const title = `Food and bowel diary, ${dates}`;

  return markup`<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${title}</title>
  <style>${reportStyles(paper, title)}</style>
</head>
<body>
  <div id="summary">
    <header class="masthead">
      <div><h1>Food and bowel diary</h1><p class="dates">${dates}</p></div>
      <div><p class="name">Name</p><small>Self-recorded in Afterfork · made ${fullDate(today)}</small></div>
    </header>
    ${frequencyFigures(report.figures)}
    ${stoolFormSection(t, report.figures)}
    ${habitSection(report.habit)}
    ${symptomsSection(t, report.symptoms)}
    ${signsSection(t, report.signs)}
    ${foodsSection(t, report)}
    <footer>
      This report shows timing, not cause, and is not a diagnosis. It holds only what was logged, and
      colour and symptoms are optional. See a doctor about symptoms that worry you or do not pass.
    </footer>
  </div>
  <div id="diary">${diaryPages(report, { t, words, now: now.at, photos })}</div>
</body>
</html>`.html;
}
