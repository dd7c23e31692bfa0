import type { TFunction } from 'i18next';
import pluralize from 'pluralize';
import { BANDS, countInBand, typesIn, type Band, type BristolType } from '@/domain/bristol';
import type { HabitFigures } from '@/domain/habit/habitDays';
import { consistencyName } from '@/i18n/stoolWords';
import { percentWords } from '@/i18n/percentWords';
import { markup, type Markup } from './markup';
import { noneRecorded, summarySection, typeDigit } from './parts';

const TALLEST_BAR = 30;

export function frequencyFigures(figures: HabitFigures): Markup {
  const cells = [
    [
      `${figures.loggedDayCount} of ${figures.dayCount}`,
      `${pluralize('day', figures.dayCount)} logged`,
    ],
    [figures.movementCount, pluralize('bowel movement', figures.movementCount)],
    [figures.perLoggedDay.toFixed(1), 'per logged day'],
    [figures.mostInADay, 'most in a day'],
    [
      figures.loggedDaysWithNone,
      `${pluralize('logged day', figures.loggedDaysWithNone)} with none`,
    ],
  ];
  return markup`<div class="figures">
    ${cells.map(([figure, unit]) => markup`<p><b>${figure}</b> ${unit}</p>`)}
  </div>`;
}

export function stoolFormSection(
  t: TFunction,
  { typeCounts, movementCount }: HabitFigures,
): Markup {
  const highest = Math.max(...Object.values(typeCounts));

  function column(type: BristolType): Markup {
    const height = Math.ceil((TALLEST_BAR * typeCounts[type]) / highest);
    return markup`<div class="column">
      <p>${typeCounts[type]}</p>
      <div class="bar type${type}" style="height:${height}px"></div>
      <p>${typeDigit(type)} ${consistencyName(t, type)}</p>
    </div>`;
  }

  function group(band: Band): Markup {
    const count = countInBand(typeCounts, band);
    return markup`<div class="band" style="flex:${typesIn(band).length}">
      <p><b>${t(`scale.band.${band}`)} ${percentWords(count, movementCount)}</b> <small>${count} of ${movementCount}</small></p>
      <div class="columns">${typesIn(band).map(column)}</div>
    </div>`;
  }

  return summarySection(
    'Stool form',
    'Bristol scale, types 1–7',
    movementCount === 0 ? noneRecorded() : markup`<div class="bands">${BANDS.map(group)}</div>`,
  );
}
