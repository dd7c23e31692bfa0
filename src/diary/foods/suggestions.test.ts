import { aDiary, addMeal } from '@test/aDiary';
import { withoutFood, withText } from '@/domain/draft/draftFoods';
import { BLANK_DRAFT } from '@/domain/draft/mealDraft';
import { plusDays } from '@/domain/time';
import { findFoodId } from './foodIdentity';
import { readKnownFoods } from './knownFoods';
import { readSuggestions } from './offeredFoods';
import { renameFood, setFoodHidden } from './writeFoods';

let diary;
beforeEach(async () => {
  ({ diary } = await aDiary());
  for (const day of ['07', '08', '09']) {
    addMeal(diary, `2026-03-${day} 08:00`, 'banana');
    addMeal(diary, `2026-03-${day} 19:00`, 'rice and beans');
  }
  addMeal(diary, '2026-03-06 08:00', 'toast with butter');
});

const draftOf = (text) => withText(BLANK_DRAFT, text, readKnownFoods(diary));

function suggested(text, more = {}) {
  const cursor = text === '' ? undefined : text.length;
  return readSuggestions(diary, { ...draftOf(text), slot: 'breakfast', cursor, ...more });
}

const offered = (text, more) => suggested(text, more).map(({ name }) => name);

describe('suggestions', () => {
  it('begin with the foods of this slot', () => {
    expect(offered('')).toEqual(['banana', 'butter', 'toast', 'bean', 'rice']);
    expect(offered('', { slot: 'dinner' })).toEqual(['bean', 'rice', 'banana', 'butter', 'toast']);
  });

  it('bring butter for toast', () => {
    expect(offered('toast')).toEqual(['butter', 'banana', 'bean', 'rice']);
  });

  it('bring butter for toast at dinner too', () => {
    expect(offered('toast', { slot: 'dinner' })[0]).toBe('butter');
  });

  it('stop at eight', () => {
    addMeal(diary, '2026-03-10 08:00', 'egg, ham, jam, tea, apple');

    expect(offered('')).toHaveLength(8);
  });

  it.each([
    ['toast, no butter', 'butter'],
    ['rice, no beans.', 'bean'],
  ])('do not offer back what "%s" leaves out', (text, food) => {
    expect(offered(text)).not.toContain(food);
  });

  it('do not offer back what a Korean sentence leaves out', () => {
    addMeal(diary, '2026-03-10 08:00', '김밥, 단무지');

    expect(offered('김밥 단무지는 빼고')).not.toContain('단무지');
  });

  it('do not offer back a removed chip', () => {
    const { foods, removedFoods } = withoutFood(draftOf('toast'), 'butter');

    expect(offered('toast', { foods, removedFoods })).not.toContain('butter');
  });

  it('leave out a hidden food until it is typed', () => {
    setFoodHidden(diary, findFoodId(diary, 'rice'), true);

    expect(offered('')).not.toContain('rice');
    expect(offered('r')).toEqual(['rice']);
  });
});

describe('completions', () => {
  it('come in the order of the suggestions', () => {
    expect(offered('B')).toEqual(['banana', 'butter', 'bean']);
    expect(offered('toast with b')).toEqual(['butter', 'banana', 'bean']);
  });

  it('reach the foods from before the recent days, the latest first', () => {
    addMeal(diary, '2020-01-01 08:00', 'quiche');
    addMeal(diary, '2021-01-01 08:00', 'quinoa');
    for (let day = 0; day < 30; day += 1) {
      addMeal(diary, `${plusDays('2025-01-01', day)} 12:00`, 'rice');
    }

    expect(offered('q')).toEqual(['quinoa', 'quiche']);
  });

  it('finish a name of several words first', () => {
    addMeal(diary, '2026-03-01 15:00', 'green tea');

    expect(suggested('a green t')).toEqual([
      { name: 'green tea', replaces: { start: 2, end: 9 } },
      { name: 'toast', replaces: { start: 8, end: 9 } },
    ]);
  });

  it('find the later words of a name last', () => {
    addMeal(diary, '2026-03-10 08:00', 'peanut butter');

    expect(offered('bu')).toEqual(['butter', 'peanut butter']);
  });

  it('know a food by its old name', () => {
    renameFood(diary, findFoodId(diary, 'butter'), 'margarine');

    expect(offered('but')).toEqual(['margarine']);
  });

  it('are followed by companions once the word is a whole food', () => {
    addMeal(diary, '2026-03-01 15:00', 'rice cake');

    expect(offered('rice').slice(0, 2)).toEqual(['rice cake', 'bean']);
  });

  it('follow the cursor into the middle of the text', () => {
    expect(suggested('egg, ri and tea', { cursor: 7 })).toEqual([
      { name: 'rice', replaces: { start: 5, end: 7 } },
    ]);
  });

  it('are not offered inside a word', () => {
    expect(suggested('bagel', { cursor: 2 }).filter(({ replaces }) => replaces)).toEqual([]);
  });

  it.each(['ㄹ', '라', '람', '라며', 'ㄹㅁ'])('keep 라면 on offer at %s', (typed) => {
    addMeal(diary, '2026-03-01 15:00', '라면');

    expect(offered(`김밥이랑 ${typed}`)).toEqual(['라면']);
  });
});

describe('a correction', () => {
  it('comes before the suggestions', () => {
    expect(suggested('bannana and toast')[0]).toEqual({ name: 'banana', corrects: 'bannana' });
  });

  it('is not offered for a word that is only unfinished', () => {
    expect(suggested('banan')).toEqual([{ name: 'banana', replaces: { start: 0, end: 5 } }]);
  });
});
