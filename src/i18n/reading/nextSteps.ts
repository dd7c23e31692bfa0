import type { TFunction } from 'i18next';
import { LEAD_UP_MINIMUM, type Findings } from '@/domain/findings/findings';
import { isWorthTellingADoctor } from '@/domain/movement';
import { bandPhrase, foodsPhrase, listPhrase, sentences } from './phrases';

const LONG_RUN_DAYS = 3;
const MOSTLY_BAD_MINIMUM = 3;

/** One thing to try, and what the diary lacks. Blood or a worrying colour comes before both. */
export function nextStepParagraphs(t: TFunction, findings: Findings): string[] {
  const wasHard = findings.before.some(({ band }) => band === 'hard');
  const step = sentences(
    thingToTry(t, findings),
    wasHard && !findings.hasDrinks && t('reading.findings.tryNext.logDrinks'),
    findings.toDescribeCount > 0 &&
      t('reading.findings.tryNext.describe', { count: findings.toDescribeCount }),
  );

  if (findings.forADoctor.length > 0) return [aboutSigns(t, findings), step];
  const lasting = aboutLastingTrouble(t, findings);
  return lasting ? [step, lasting] : [step];
}

function thingToTry(t: TFunction, { leadUpCount, before }: Findings): string {
  if (leadUpCount < LEAD_UP_MINIMUM) return t('reading.findings.tryNext.logMore');
  if (before.length === 0) return t('reading.findings.tryNext.carryOn');

  const lead = before.flatMap((each) => (each.kind === 'standouts' ? each.standouts : [])).at(0);
  if (!lead) return t('reading.findings.tryNext.noLead');
  return lead.foods.length === 1
    ? t('reading.findings.tryNext.leaveOut', { food: lead.foods[0] })
    : t('reading.findings.tryNext.separate', { foods: foodsPhrase(t, lead.foods) });
}

function aboutSigns(t: TFunction, { forADoctor }: Findings): string {
  const signs = new Set<string>();
  for (const { colour, symptoms } of forADoctor) {
    if (symptoms.includes('blood')) signs.add(t('reading.findings.doctor.blood'));
    if (colour && isWorthTellingADoctor({ colour, symptoms: [] })) {
      const name = t(`scale.colour.${colour}`).toLowerCase();
      signs.add(t('reading.findings.doctor.colour', { colour: name }));
    }
  }
  return t('reading.findings.doctor.signs', { signs: listPhrase(t, [...signs]) });
}

function aboutLastingTrouble(t: TFunction, findings: Findings): string | undefined {
  const run = findings.daysWithNone.longestRun;
  if (run >= LONG_RUN_DAYS) return t('reading.findings.doctor.longRun', { run });

  const usual = findings.bands.find(({ count }) => count > findings.movementCount / 2);
  if (!usual || usual.name === 'normal' || usual.count < MOSTLY_BAD_MINIMUM) return undefined;
  return t('reading.findings.doctor.mostlyBad', { band: bandPhrase(t, usual.name) });
}
