import type { TFunction } from 'i18next';
import { isSymptomKey } from '@/domain/movement';
import type { Finding, Sign } from '@/domain/report/findings';
import type { Day } from '@/domain/time';
import { symptomName } from '@/i18n/stoolWords';
import { counted, fullDate } from './englishWords';
import { markup, type Markup } from './markup';
import { noneRecorded, summarySection } from './parts';

/** These keep the summary to one page. The diary that follows it has the rest. */
const SYMPTOMS_SHOWN = 12;
const DATES_SHOWN = 5;

export function symptomsSection(t: TFunction, symptoms: readonly Finding[]): Markup {
  // Only typed symptoms give way, so that a rare "Woke me" is always on page one.
  const typed = symptoms.filter(({ name }) => !isSymptomKey(name));
  const leftOut = new Set(typed.slice(SYMPTOMS_SHOWN - (symptoms.length - typed.length)));
  const cells = symptoms
    .filter((symptom) => !leftOut.has(symptom))
    .map(
      (symptom) =>
        markup`<p><b class="cut">${symptomName(t, symptom.name)}</b> <span>${howOften(symptom)}</span></p>`,
    );
  const more = leftOut.size > 0 ? ` · ${leftOut.size} more in the diary` : '';

  return summarySection(
    'Symptoms',
    `Recorded with a movement${more}`,
    symptoms.length === 0 ? noneRecorded() : markup`<div class="symptoms">${cells}</div>`,
  );
}

export function signsSection(t: TFunction, signs: readonly Finding<Sign>[]): Markup {
  const rows = signs.map((sign) => {
    const name =
      sign.name === 'blood' ? symptomName(t, sign.name) : `${t(`scale.colour.${sign.name}`)} stool`;
    return sign.entryCount === 0
      ? markup`<tr><td>${name}</td><td colspan="2">${noneRecorded()}</td></tr>`
      : markup`<tr><td><mark>${name}</mark></td><td><b>${howOften(sign)}</b></td><td>${when(sign.days)}</td></tr>`;
  });
  return summarySection(
    'Blood and stool colour',
    '',
    markup`<table><col width="13%"><col width="23%"><col>${rows}</table>`,
  );
}

function howOften({ entryCount, days }: Finding): string {
  return `${counted(entryCount, 'entry')}, ${counted(days.length, 'day')}`;
}

/** Of many dates, when it began and the latest. */
function when(days: readonly Day[]): string {
  if (days.length <= DATES_SHOWN) return days.map(fullDate).join(', ');
  const latest = days.slice(2 - DATES_SHOWN);
  return `First ${fullDate(days[0])}; latest ${latest.map(fullDate).join(', ')}`;
}
