import type { TFunction } from 'i18next';
import { LEAD_UP_MINIMUM, type Findings } from '@/domain/findings/findings';
import {
  READING_QUESTIONS,
  readingText,
  type NewReading,
  type ReadingSection,
} from '@/domain/reading';
import type { SentSummary } from '@/domain/remote/readingPayload';
import type { TimeWords } from '../timeWords';
import { beforeParagraphs, notBeforeParagraph } from './foodParagraphs';
import { nextStepParagraphs } from './nextSteps';
import { overviewParagraph } from './overview';
import { sentences } from './phrases';

export function last30Reading(t: TFunction, words: TimeWords, findings: Findings): NewReading {
  return {
    scope: 'last30',
    entryCount: findings.mealCount + findings.movementCount,
    firstDay: findings.period.first,
    lastDay: findings.period.last,
    text: readingText([
      ...foodSections(t, words, findings),
      { heading: t('reading.question.tryNext'), paragraphs: nextStepParagraphs(t, findings) },
      { heading: t('reading.covered'), paragraphs: [overviewParagraph(t, words, findings)] },
    ]),
  };
}

/** The server answers each question in a paragraph. Any other shape is kept without headings. */
export function sixMonthReading(
  t: TFunction,
  words: TimeWords,
  { firstDay, lastDay, mealCount, movementCount }: SentSummary,
  answer: string,
): NewReading {
  const dates = { first: words.date(firstDay), last: words.date(lastDay) };
  const paragraphs = answer.trim().split(/\n\s*\n/);
  const headings =
    paragraphs.length === READING_QUESTIONS.length
      ? READING_QUESTIONS.map((question) => t(`reading.question.${question}`))
      : [];

  return {
    scope: 'sixMonths',
    entryCount: mealCount + movementCount,
    firstDay,
    lastDay,
    text: readingText([
      ...paragraphs.map((each, index) => ({ heading: headings.at(index), paragraphs: [each] })),
      { heading: t('reading.covered'), paragraphs: [t('reading.sixMonthsCovered', dates)] },
    ]),
  };
}

function foodSections(t: TFunction, words: TimeWords, findings: Findings): ReadingSection[] {
  if (findings.leadUpCount < LEAD_UP_MINIMUM) {
    const why = sentences(
      t('reading.findings.matching'),
      t('reading.findings.tooLittle.followed', { count: findings.leadUpCount }),
      t('reading.findings.tooLittle.needed', { minimum: LEAD_UP_MINIMUM }),
    );
    return [{ heading: t('reading.findings.tooLittle.heading'), paragraphs: [why] }];
  }
  return [
    { heading: t('reading.question.before'), paragraphs: beforeParagraphs(t, words, findings) },
    { heading: t('reading.question.notBefore'), paragraphs: [notBeforeParagraph(t, findings)] },
  ];
}
