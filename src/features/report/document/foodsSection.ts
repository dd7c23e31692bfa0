import type { TFunction } from 'i18next';
import type { Companion } from '@/domain/map/foodContext';
import { LIST_MINIMUM } from '@/domain/map/foodMap';
import type { Report, ReportFood } from '@/domain/report/buildReport';
import { percentWords } from '@/i18n/percentWords';
import { markup, type Markup } from './markup';
import { summarySection } from './parts';

const TITLE = 'Foods and what followed';

export function foodsSection(t: TFunction, { foods, allMeals }: Report): Markup {
  if (foods.length === 0) {
    const why = markup`<p class="muted">No food was in ${LIST_MINIMUM} meals that a movement followed.</p>`;
    return summarySection(TITLE, '', why);
  }

  const { loose, followed } = allMeals;
  return summarySection(
    TITLE,
    `Of all meals, ${percentWords(loose, followed)} were followed by a loose movement (${loose} of ${followed})`,
    markup`<table class="foods">
      <tr>
        <th width="18%">Food</th><th width="17%">Then loose</th><th width="9%">Then hard</th>
        <th width="25%">Against all meals</th><th>${foods.some((food) => food.companion) && 'Often eaten with'}</th>
      </tr>
      ${foods.map((food) => foodRow(t, food))}
    </table>
    <small>
      The foods with the most loose movements beyond the average. A meal counts with the first movement
      within 48 h. “Often loose” is 15 points or more above all meals; “consistent” is more than
      chance usually gives, and not a clinical test.
    </small>`,
  );
}

function foodRow(t: TFunction, stat: ReportFood): Markup {
  const { food, loose, hard, followed, standing, evidence, companion } = stat;
  const verdict = [
    t(`verdict.standing.${standing}`),
    evidence && `, ${t(`verdict.evidence.${evidence}`)}`,
  ];
  return markup`<tr>
    <td class="cut"><b>${food.name}</b></td>
    <td><b>${percentWords(loose, followed)}</b> <small>${loose} of ${followed}</small></td>
    <td>${hard}</td>
    <td>${evidence === 'consistent' ? markup`<b>${verdict}</b>` : verdict}</td>
    <td class="cut">${companion && markup`${companion.food.name} <small>(${withoutIt(companion)})</small>`}</td>
  </tr>`;
}

function withoutIt({ without }: Companion): string {
  return without
    ? `${without.loose} of ${without.followed} loose without it`
    : 'too few to tell apart';
}
