import type { TFunction } from 'i18next';
import type { Standout } from '@/domain/findings/beforeBand';
import type { Findings } from '@/domain/findings/findings';
import type { TimeWords } from '../timeWords';
import { bandPhrase, countsPhrase, delayPhrase, foodsPhrase, sentences } from './phrases';

const CALM_FOODS_NAMED = 4;

export function beforeParagraphs(t: TFunction, words: TimeWords, findings: Findings): string[] {
  if (findings.before.length === 0) return [t('reading.findings.before.noBadMovement')];

  return findings.before.flatMap((before) => {
    const band = bandPhrase(t, before.band);
    if (before.kind === 'standouts')
      return before.standouts.map((standout) => aboutStandout(t, band, standout));
    if (before.kind === 'scattered')
      return sentences(
        t('reading.findings.before.scattered', { band }),
        before.foods.length > 0 &&
          t('reading.findings.before.onlyBefore', { band, foods: foodsPhrase(t, before.foods) }),
      );
    if (before.kind !== 'once') return t(`reading.findings.before.${before.kind}`, { band });

    const isTheOnlyOne = findings.bands.some(
      ({ name, count }) => name === before.band && count === 1,
    );
    return t(`reading.findings.before.${isTheOnlyOne ? 'once' : 'onceOfSeveral'}`, {
      band,
      day: words.date(before.day),
      foods: foodsPhrase(t, before.foods),
    });
  });
}

export function notBeforeParagraph(t: TFunction, { calmFoods, bands }: Findings): string {
  if (!bands.some(({ name }) => name === 'normal')) return t('reading.findings.notBefore.noNormal');
  if (calmFoods.length === 0) return t('reading.findings.notBefore.none');
  return t('reading.findings.notBefore.foods', {
    foods: countsPhrase(t, calmFoods.slice(0, CALM_FOODS_NAMED)),
  });
}

function aboutStandout(t: TFunction, band: string, standout: Standout): string {
  const { after } = standout;
  const every = after.total === 2 ? 'both' : 'all';
  const { count, total } = standout.otherwise;
  return sentences(
    t(`reading.findings.before.standout.${after.count < after.total ? 'some' : every}`, {
      band,
      foods: foodsPhrase(t, standout.foods),
      number: after.count,
      total: after.total,
      delay: delayPhrase(t, standout.delays),
    }),
    total === 1
      ? t('reading.findings.before.onlyOther', { band })
      : t('reading.findings.before.otherwise', { band, count, total }),
    standout.foods.length > 1 && t('reading.findings.before.together'),
  );
}
