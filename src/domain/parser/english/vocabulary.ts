import { once } from '../once';
import { withoutAccents } from '../plainText';
import { FOOD_LISTS, ROLE_LISTS } from './lists';
import { SPELLINGS } from './words/spellings';

/** Every single word that occurs in any list, those of foods first. */
export const vocabulary = once(() => {
  const lists = [...Object.values(FOOD_LISTS), ...Object.values(ROLE_LISTS), SPELLINGS].flat();
  return new Set(
    withoutAccents(lists.join(' '))
      .replace(/'s?/g, '')
      .match(/[a-z]+/g),
  );
});
