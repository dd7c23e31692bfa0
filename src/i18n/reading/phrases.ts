import type { TFunction } from 'i18next';
import type { Band } from '@/domain/bristol';
import { groupedBy } from '@/domain/collections';
import type { NamedCount } from '@/domain/findings/findings';
import { HOUR } from '@/domain/time';

const FOODS_NAMED = 6;

/** Leaves out those that do not apply. */
export function sentences(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' ');
}

/** "loose" */
export function bandPhrase(t: TFunction, band: Band): string {
  return t(`reading.findings.band.${band}`);
}

/** "rice, egg and tea" */
export function listPhrase(t: TFunction, items: readonly string[]): string {
  if (items.length === 1) return items[0];
  return t('reading.findings.list', { rest: items.slice(0, -1).join(', '), last: items.at(-1) });
}

/** A long list ends in "and 3 other foods". */
export function foodsPhrase(t: TFunction, names: readonly string[]): string {
  if (names.length <= FOODS_NAMED) return listPhrase(t, names);
  const named = names.slice(0, FOODS_NAMED - 1);
  return t('reading.findings.moreFoods', {
    named: named.join(', '),
    number: names.length - named.length,
  });
}

/** "rice (4 movements), egg and tea (2 movements each)". Every count is 2 or more. */
export function countsPhrase(t: TFunction, counts: readonly NamedCount[]): string {
  const parts = [...groupedBy(counts, ({ count }) => count)].flatMap(([number, alike]) => {
    const names = alike.map(({ name }) => name);
    const last = t(`reading.findings.${names.length === 1 ? 'counted' : 'countedEach'}`, {
      food: names.at(-1),
      number,
    });
    return [...names.slice(0, -1), last];
  });
  return listPhrase(t, parts);
}

/** "about 3 hours later". Delays that differ are given as a range, never as an average. */
export function delayPhrase(t: TFunction, delays: readonly number[]): string {
  const shortest = Math.min(...delays) / HOUR;
  const longest = Math.max(...delays) / HOUR;
  if (shortest < 1) return t('reading.findings.delay.within', { count: Math.ceil(longest) });

  const [least, most] = [shortest, longest].map(Math.round);
  return least === most
    ? t('reading.findings.delay.about', { count: most })
    : t('reading.findings.delay.between', { least, most });
}
