import type { TFunction } from 'i18next';
import { LEAD_UP_MINIMUM, type Findings } from '@/domain/findings/findings';
import { isSymptomKey, type SymptomKey } from '@/domain/movement';
import { symptomName } from '../stoolWords';
import type { TimeWords } from '../timeWords';
import { bandPhrase, listPhrase, sentences } from './phrases';

const SYMPTOMS_NAMED = 3;

/** The dates and counts that a reading rests on. */
export function overviewParagraph(t: TFunction, words: TimeWords, findings: Findings): string {
  const { first, last } = findings.period;
  return sentences(
    t(`reading.findings.overview.${first === last ? 'onDay' : 'overDays'}`, {
      first: words.date(first),
      last: words.date(last),
      meals: t('reading.findings.overview.meals', { count: findings.mealCount }),
      movements: t('reading.findings.overview.movements', { count: findings.movementCount }),
    }),
    findings.movementCount > 0 && aboutBands(t, findings),
    findings.daysWithNone.count > 0 && aboutDaysWithNone(t, findings),
    findings.symptoms.length > 0 && aboutSymptoms(t, findings),
    findings.leadUpCount >= LEAD_UP_MINIMUM && t('reading.findings.matching'),
  );
}

function aboutBands(t: TFunction, { bands, movementCount }: Findings): string {
  const counts = bands.map(({ name, count }) => ({ band: bandPhrase(t, name), count }));
  const [{ band }] = counts;
  if (movementCount === 1) return t('reading.findings.overview.onlyMovement', { band });
  if (counts.length === 1) return t('reading.findings.overview.allAlike', { band });

  const parts = counts.map((count) => t('reading.findings.overview.inBand', count));
  return t('reading.findings.overview.mixed', { bands: listPhrase(t, parts) });
}

function aboutDaysWithNone(t: TFunction, { daysWithNone }: Findings): string {
  const { count, longestRun: run } = daysWithNone;
  if (run === 1) return t('reading.findings.overview.daysWithNone', { count });
  if (run === count) return t('reading.findings.overview.runWithNone', { run });
  return t('reading.findings.overview.daysAndRunWithNone', { days: count, run });
}

function aboutSymptoms(t: TFunction, { symptoms }: Findings): string {
  const named = symptoms
    .slice(0, SYMPTOMS_NAMED)
    .map((name) => (isSymptomKey(name) ? symptomInASentence(t, name) : `“${name}”`));
  const key = named.length === symptoms.length ? 'symptoms' : 'commonestSymptoms';
  return t(`reading.findings.overview.${key}`, { symptoms: listPhrase(t, named) });
}

/** Two of the chips' labels are not nouns. */
function symptomInASentence(t: TFunction, symptom: SymptomKey): string {
  return symptom === 'incomplete' || symptom === 'wokeMe'
    ? t(`reading.findings.overview.${symptom}`)
    : symptomName(t, symptom).toLowerCase();
}
