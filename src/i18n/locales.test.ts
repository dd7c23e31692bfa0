import { i18nFor } from './i18nFor';
import { en } from './locales/en';
import { ko } from './locales/ko';

/** Every text of a locale, by its dotted key. */
function textsOf(node, path = '') {
  if (typeof node === 'string') return [[path, node]];
  return Object.entries(node).flatMap(([key, child]) => textsOf(child, `${path}.${key}`));
}

const keysOf = (locale) =>
  textsOf(locale)
    .map(([key]) => key)
    .sort();

it('holds the same keys in English and Korean', () => {
  expect(keysOf(ko)).toEqual(keysOf(en));
});

it('never calls a food a trigger, a cause or safe', () => {
  const blame = /\b(trigger|causes|caused|intoleran|safe\b)|유발|불내증/i;

  expect([...textsOf(en), ...textsOf(ko)].filter(([, text]) => blame.test(text))).toEqual([]);
});

it('counts one in Korean on an engine without Intl.PluralRules, such as Hermes', () => {
  jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('undefined cannot be used as a constructor');
  });

  expect(i18nFor('ko').t('meals.toDescribe', { count: 1 })).toBe('설명이 필요한 식사 1건');
});
